import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variantStyles = {
  tinted: { container: 'border border-border bg-tint', color: 'content' },
  primary: { container: 'bg-primary', color: 'onPrimary' },
  plain: { container: '', color: 'accent' },
} as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variantStyles;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'tinted', isDisabled }: Props) {
  const { container, color } = variantStyles[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${container}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
