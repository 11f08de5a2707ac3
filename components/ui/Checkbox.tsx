import { playSelectionHaptic } from '@/services/haptics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
};

export function Checkbox({ label, isChecked, onChange, isDisabled }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'accent' : 'secondary'}
      />
      <Typography className="flex-1">{label}</Typography>
    </Touchable>
  );
}
