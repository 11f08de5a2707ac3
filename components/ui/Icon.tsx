import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '@/config/theme';
import { usePalette } from '@/context';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'accent' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
