import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { TextField, type TextFieldProps, Typography } from '@/components/ui';
import { useLanguage } from '@/hooks';
import documentLabels from '@/services/api/generated/documentLabels.json';
import type { MeterReading } from '@/services/database';
import { formatEditableNumber } from '@/utils/format';
import { parseDecimal } from '@/utils/parseDecimal';
import { useAutosavedField } from '@/components/autosave';

import { getConsumption } from '../../domain/comparison';
import type { MeterIndex } from '../../domain/meters';

const MAX_READING_LENGTH = 24;
/** Grows with the text, so that two readings stack instead of being clipped. */
const MIN_WIDTH = 130;
const readingStyle = { fontSize: 18, fontWeight: '700' } as const;

type Props = Pick<TextFieldProps, 'ref' | 'editable' | 'autoFocus' | 'onSubmitEditing'> & {
  meter: MeterReading;
  index: MeterIndex;
};

export function ReadingField({ meter, index, ...props }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const formatQuantity = (value: number) =>
    `${formatEditableNumber(value, language)}\u00a0${meter.unit}`;
  const { fieldProps, isFocused } = useAutosavedField<number | null>({
    reference: { entity: 'meter_reading', id: meter.id, field: index.field },
    storedValue: index.value,
    formatValue: (value) => formatEditableNumber(value, language),
    // Unreadable text clears the reading, so that an earlier keystroke is never signed for.
    parseText: (text) => {
      const result = parseDecimal(text, language);
      if (result.type === 'number') return { value: result.value };
      if (result.type === 'empty') return { value: null };
      const errorKey = result.type === 'ambiguous' ? 'ambiguousNumber' : 'number';
      return { value: null, error: t(`common.validation.${errorKey}`) };
    },
  });
  const consumption = getConsumption(index.value, index.previousValue);
  // A reading is too low until its last digit is typed, so the warning waits for the blur.
  const isLower = consumption !== null && consumption < 0 && !isFocused;

  return (
    <View className="flex-1 gap-1" style={{ minWidth: MIN_WIDTH * Math.min(fontScale, 2) }}>
      <TextField
        {...props}
        {...fieldProps}
        label={
          index.tariff === 'base'
            ? t('inspection.meters.reading')
            : documentLabels[language].tariff[index.tariff]
        }
        suffix={meter.unit}
        inputMode="decimal"
        enterKeyHint={index.tariff === 'peak' ? 'next' : 'done'}
        maxLength={MAX_READING_LENGTH}
        style={readingStyle}
      />
      {index.previousValue !== null && (
        <Typography variant="metadata">
          {t('inspection.moveIn.before', { text: formatQuantity(index.previousValue) })}
        </Typography>
      )}
      {consumption !== null && consumption >= 0 && (
        <Typography variant="metadata">
          {t('inspection.meters.consumption', { text: formatQuantity(consumption) })}
        </Typography>
      )}
      {isLower && (
        <Typography role="alert" variant="label" color="warning">
          {t('inspection.meters.lowerReading')}
        </Typography>
      )}
    </View>
  );
}
