import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export type Detail = { icon: IconName; label: string; text: string | null | undefined };

/** Lists the details that have a text. */
export function DetailCard({ details }: { details: Detail[] }) {
  return (
    <Card className="flex-row flex-wrap gap-3">
      {details
        .filter(({ text }) => text)
        .map(({ icon, label, text }) => (
          <View key={label} className="min-w-[47%] max-w-full flex-row items-center gap-3">
            <Icon name={icon} />
            <View className="shrink">
              <Typography variant="metadata">{label}</Typography>
              <Typography selectable>{text}</Typography>
            </View>
          </View>
        ))}
    </Card>
  );
}
