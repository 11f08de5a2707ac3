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
      {options.map((option) => (
        <Segment
          key={option.value}
          {...option}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

type SegmentProps = ChoiceOption<string> & { isChecked: boolean; onPress: () => void };

function Segment({ label, icon, isChecked, onPress }: SegmentProps) {
  const color = isChecked ? 'onPrimary' : 'secondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`min-h-11 flex-1 flex-row items-center justify-center gap-2 overflow-hidden rounded-[22px] px-2 ${isChecked ? 'bg-primary' : 'border border-border'}`}
    >
      {isChecked && <PrimaryGradient />}
      {icon && <Icon name={icon} size={18} color={color} />}
      <Typography variant="cardTitle" color={color} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
