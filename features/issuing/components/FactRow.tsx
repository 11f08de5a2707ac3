import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName, type Tone, toneStyles, Typography } from '@/components/ui';
import { usePalette } from '@/context';

type Props = { icon: IconName; title: string; detail?: string; tone?: Tone; isBusy?: boolean };

export function FactRow({ icon, title, detail, tone = 'accent', isBusy = false }: Props) {
  const palette = usePalette();
  return (
    <View className="min-h-10 flex-row items-center gap-3">
      <View className="w-7 items-center">
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.accent} />
        ) : (
          <Icon name={icon} size={24} color={toneStyles[tone].color} />
        )}
      </View>
      <View className="flex-1">
        <Typography variant="cardTitle" color={tone === 'neutral' ? 'secondary' : 'content'}>
          {title}
        </Typography>
        {detail ? <Typography variant="metadata">{detail}</Typography> : null}
      </View>
    </View>
  );
}
