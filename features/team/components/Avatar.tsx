import { View } from 'react-native';

import { Typography } from '@/components/ui';

import { getInitials } from '../domain/members';

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-tint">
      <Typography variant="cardTitle" color="accent" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}
