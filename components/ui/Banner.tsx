import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { type Tone, toneStyles } from './tones';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
};

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = 'information-circle-outline',
  action,
}: Props) {
  const { color, tint } = toneStyles[tone];
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-card p-3 ${tint}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 items-start">
        {title ? <Typography variant="cardTitle">{title}</Typography> : null}
        <Typography>{message}</Typography>
        {action && <Button variant="text" className="-mb-2 -ml-3" {...action} />}
      </View>
    </View>
  );
}
