import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui';

export function SignInCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="rounded-sheet border border-border bg-tint p-2.5">
      <View className="gap-3 rounded-card border border-border bg-sheet p-3.5">
        <Typography variant="screenTitle">{title}</Typography>
        {children}
      </View>
    </View>
  );
}
