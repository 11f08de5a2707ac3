import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useActiveColorScheme } from '@/context';
import { useLanguage } from '@/hooks/useLanguage';
import { formatLongDate, joinDetails } from '@/utils/format';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type DateFieldProps = {
  label: string;
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (value: string) => void;
};

export function DateField({ label, value, onChange }: DateFieldProps) {
  const language = useLanguage();
  const colorScheme = useActiveColorScheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formattedDate = value && formatLongDate(value);
  return (
    <View className="gap-1">
      <Typography variant="label" color="secondary">
        {label}
      </Typography>
      <Touchable
        aria-label={joinDetails(label, formattedDate)}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        className="min-h-12 flex-row items-center gap-2 rounded-input border border-border bg-background px-3"
      >
        <Typography className="flex-1">{formattedDate}</Typography>
        <Icon name="calendar-outline" size={20} />
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={language}
          themeVariant={colorScheme}
          value={value ? parseISO(value) : new Date()}
          onDismiss={() => setIsPickerOpen(false)}
          onValueChange={(_, date) => {
            setIsPickerOpen(false);
            onChange(formatISO(date, { representation: 'date' }));
          }}
        />
      )}
    </View>
  );
}
