import { View } from 'react-native';

import { useActiveColorScheme } from '@/context';

import type { DateFieldProps } from './DateField';
import { Typography } from './Typography';

export function DateField({ label, value, onChange }: DateFieldProps) {
  return (
    <View className="gap-1">
      <Typography variant="label" color="secondary">
        {label}
      </Typography>
      {/* Uncontrolled, because the browser reports an empty value while a date is half typed. */}
      <input
        type="date"
        aria-label={label}
        min="1900-01-01"
        max="2200-12-31"
        defaultValue={value ?? ''}
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        className="min-h-12 rounded-input border border-border bg-background px-3 text-[16px] text-content"
        style={{ colorScheme: useActiveColorScheme() }}
      />
    </View>
  );
}
