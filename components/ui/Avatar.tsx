import { View } from 'react-native';

import { Typography } from './Typography';

/** `name` may be an email address. */
function getInitials(name: string): string {
  const words = name.split('@')[0]!.match(/[\p{L}\p{N}]+/gu) ?? [];
  const initials = words.slice(0, 2).map((word) => [...word][0]);
  return initials.join('').toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-tint">
      <Typography variant="cardTitle" color="accent" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}
