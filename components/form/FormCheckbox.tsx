import { useField } from 'formik';

import { Checkbox } from '@/components/ui';

export function FormCheckbox({ name, label }: { name: string; label: string }) {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  return <Checkbox label={label} isChecked={value} onChange={setValue} />;
}
