import { View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  onPress: () => unknown;
  role?: 'checkbox' | 'radio' | 'button';
  isChecked?: boolean;
  /** Sets an action apart from the chips around it. */
  isProminent?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
};

/** The pill is 36 high inside a target of 44, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isChecked = false,
  isProminent = false,
  isDisabled,
  icon,
  accessibilityLabel = label,
}: Props) {
  const color = isChecked || isProminent ? 'accent' : 'content';
  const idleClasses = isProminent ? 'border-dashed border-accent' : 'border-border';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isChecked}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full py-1"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-[18px] border px-3 ${isChecked ? 'border-accent bg-tint' : `bg-background ${idleClasses}`}`}
      >
        {icon && <Icon name={icon} size={16} />}
        <Typography variant="label" color={color} className="shrink">
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
