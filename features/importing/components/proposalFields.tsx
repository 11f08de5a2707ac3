/** Fields that pass on each valid value at once, so that closing the sheet loses nothing. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stepper, TextField, Typography } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/config/limits';
import { useLanguage } from '@/hooks';
import { formatEditableNumber } from '@/utils/format';
import { parseDecimal } from '@/utils/parseDecimal';

type FieldProps<Value> = { label: string; value: Value; onChange: (value: Value) => void };

export function NameField({ label, value, onChange }: FieldProps<string>) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  return (
    <TextField
      label={label}
      value={text}
      maxLength={MAX_NAME_LENGTH}
      error={text.trim() ? undefined : t('common.validation.required')}
      onChangeText={(newText) => {
        setText(newText);
        if (newText.trim()) onChange(newText.trim());
      }}
    />
  );
}

export function ReadingField({ label, value, onChange }: FieldProps<number | null>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState(formatEditableNumber(value, language));
  const errors: Record<string, string> = {
    invalid: t('common.validation.number'),
    ambiguous: t('common.validation.ambiguousNumber'),
  };
  const [error, setError] = useState<string>();
  return (
    <TextField
      label={label}
      value={text}
      inputMode="decimal"
      error={error}
      onChangeText={(newText) => {
        const result = parseDecimal(newText, language);
        setText(newText);
        setError(errors[result.type]);
        onChange(result.type === 'number' ? result.value : null);
      }}
    />
  );
}

export function CountField({ label, value, onChange }: FieldProps<number>) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Typography variant="label" color="secondary" className="shrink">
        {label}
      </Typography>
      <Stepper label={label} value={value} onChange={onChange} />
    </View>
  );
}
