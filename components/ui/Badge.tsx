import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, toneStyles } from './tones';
import { Typography } from './Typography';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { color, tint } = toneStyles[tone];
  return (
    <View className={`shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1 ${tint}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Typography variant="badge" color={color} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
