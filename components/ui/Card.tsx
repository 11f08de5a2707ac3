import { View, type ViewProps } from 'react-native';

import { type Tone, toneStyles } from './tones';

type Props = ViewProps & { borderTone?: Tone };

export function Card({ borderTone = 'neutral', className = '', ...props }: Props) {
  const { border } = toneStyles[borderTone];
  return <View className={`rounded-card border bg-card p-3 ${border} ${className}`} {...props} />;
}
