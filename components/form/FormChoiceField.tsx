import { useField } from 'formik';

import { ChoiceChips, type ChoiceOption } from '@/components/ui';

type Props = { name: string; label: string; options: ChoiceOption<string>[]; isOptional?: boolean };

export function FormChoiceField({ name, label, options, isOptional = false }: Props) {
  const [{ value }, , { setValue }] = useField<string | null>(name);
  return (
    <ChoiceChips
      label={label}
      options={options}
      value={value}
      onChange={setValue}
      onClear={isOptional ? () => setValue(null) : undefined}
    />
  );
}
