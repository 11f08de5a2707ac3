import { View } from 'react-native';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Typography } from './Typography';

export type ChoiceOption<Value> = { value: Value; label: string; icon?: IconName };

export type ChoiceChipsProps<Value> = {
  label: string;
  isLabelHidden?: boolean;
  options: ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Called when the checked option is pressed again. */
  onClear?: () => void;
  isDisabled?: boolean;
};

export function ChoiceChips<Value extends string>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  onClear,
  isDisabled,
}: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {!isLabelHidden && (
        <Typography variant="label" color="secondary">
          {label}
        </Typography>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isChecked={option.value === value}
            isDisabled={isDisabled}
            onPress={() => (option.value === value ? onClear?.() : onChange(option.value))}
          />
        ))}
      </View>
    </View>
  );
}
