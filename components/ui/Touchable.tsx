import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = PressableProps;

/** A button that shows when it is pressed or disabled. */
export function Touchable({ className = '', disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`${disabled ? 'opacity-50' : 'opacity-100'} active:opacity-[0.86] ${className}`}
      {...props}
    />
  );
}
