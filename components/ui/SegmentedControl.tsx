import { View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import type { ChoiceOption } from './ChoiceChips';
import { Icon } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props<Value> = {
  label: string;
  options: ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option) => {
        const isChecked = option.value === value;
        const color = isChecked ? 'onPrimary' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            aria-label={option.label}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className={`min-h-11 flex-1 flex-row items-center justify-center gap-2 overflow-hidden rounded-[22px] px-2 ${isChecked ? 'bg-primary' : 'border border-border'}`}
          >
            {isChecked && <PrimaryGradient />}
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Typography variant="cardTitle" color={color} className="shrink text-center">
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
