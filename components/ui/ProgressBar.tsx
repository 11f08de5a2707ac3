import { clamp } from 'es-toolkit';
import { View } from 'react-native';

type Props = { label: string; /** From 0 to 1. */ fraction: number; isOnPrimary?: boolean };

export function ProgressBar({ label, fraction, isOnPrimary = false }: Props) {
  const percentage = Math.round(clamp(fraction || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`h-[5px] overflow-hidden rounded-full ${isOnPrimary ? 'bg-white/25' : 'bg-tint'}`}
    >
      <View
        className={`h-full rounded-full ${isOnPrimary ? 'bg-on-primary' : 'bg-accent'}`}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
