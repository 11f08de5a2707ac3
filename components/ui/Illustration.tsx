import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/context';

import { Icon, type IconName } from './Icon';
import { type Tone, toneStyles } from './tones';

/** A landing with a door, a lamp and a plant. The icon hangs on the door. */
export function Illustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const palette = usePalette();
  const { color } = toneStyles[tone];
  return (
    <View aria-hidden className="h-[140px] w-[200px] items-center">
      <Svg width={200} height={140} viewBox="0 0 200 140">
        <Circle cx={100} cy={70} r={64} fill={palette.tint} />
        <Ellipse cx={100} cy={127} rx={84} ry={5} fill={palette.tint} />
        <G stroke={palette.accent} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M68 124V50a32 32 0 0 1 64 0v74z" fill={palette.background} />
          <Rect x={79} y={92} width={42} height={22} rx={4} fill={palette.tint} stroke="none" />
          <Path d="M118 83h7M20 124h160" fill="none" />
          <Path d="M146 106h20l-3 18h-14z" fill={palette.background} />
          <Path
            d="M156 106c-12-6-14-17-11-25 8 3 13 13 11 25zM156 106c0-14 4-24 14-29 3 11-2 23-14 29z"
            fill={palette.tint}
          />
          <Path d="M42 124V68M35 124h14" fill="none" />
          <Path d="M35 48h14l6 20H29z" fill={palette.background} />
        </G>
      </Svg>
      <View className="absolute top-[38px]">
        <Icon name={icon} size={36} color={color} />
      </View>
    </View>
  );
}
