import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

type Props = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  isDisabled?: boolean;
};

export function Stepper({ label, value, onChange, min = 1, isDisabled }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Typography
        variant="section"
        role="status"
        aria-live="polite"
        className="min-w-8 text-center"
      >
        {value}
      </Typography>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={isDisabled}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
