import { useFormikContext } from 'formik';

import { Button, type ButtonProps } from '@/components/ui';

/** Submits the enclosing form. */
export function FormButton(props: Omit<ButtonProps, 'onPress'>) {
  const { submitForm, isSubmitting } = useFormikContext();
  return <Button isLoading={isSubmitting} onPress={submitForm} {...props} />;
}
