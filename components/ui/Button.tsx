import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/context';

import { Icon, type IconName } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useSinglePress } from './useSinglePress';

const variantStyles = {
  primary: { container: 'overflow-hidden bg-primary', color: 'onPrimary' },
  outline: { container: 'border border-accent', color: 'accent' },
  danger: { container: 'border border-danger', color: 'danger' },
  text: { container: '', color: 'accent' },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variantStyles;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = variant === 'text',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const palette = usePalette();
  const handlePress = useSinglePress(onPress);
  const { container, color } = variantStyles[variant];
  const size = isCompact ? 'min-h-11 gap-1.5 px-3' : 'min-h-[52px] gap-2 px-5';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      className={`min-w-11 flex-row items-center justify-center rounded-[26px] py-1.5 ${size} ${container} ${className}`}
    >
      {variant === 'primary' && <PrimaryGradient />}
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Typography variant="cardTitle" color={color} className="shrink text-center">
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}
