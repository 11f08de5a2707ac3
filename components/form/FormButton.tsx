import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, Typography } from '@/components/ui';

/** Submits the enclosing form, and says why it did not when an invalid field is out of view. */
export function FormButton({
  reportsErrors = false,
  ...props
}: Omit<ButtonProps, 'onPress'> & { reportsErrors?: boolean }) {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, submitCount, isValid } = useFormikContext();
  return (
    <>
      {reportsErrors && submitCount > 0 && !isValid && (
        <Typography variant="metadata" color="danger" className="text-center">
          {t('common.validation.summary')}
        </Typography>
      )}
      <Button isLoading={isSubmitting} onPress={submitForm} {...props} />
    </>
  );
}
