import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, toneStyles } from './tones';

type Props = { icon: IconName; tone?: Tone; isLarge?: boolean };

export function IconTile({ icon, tone = 'accent', isLarge = false }: Props) {
  const size = isLarge ? 'h-[88px] w-[88px] rounded-sheet' : 'h-11 w-11 rounded-tile';
  return (
    <View className={`items-center justify-center ${size} ${toneStyles[tone].tint}`}>
      <Icon name={icon} size={isLarge ? 46 : 22} color={toneStyles[tone].color} />
    </View>
  );
}
