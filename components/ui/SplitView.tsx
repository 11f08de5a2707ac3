import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';

/** Shows `detail` beside `list` on a wide screen, and `list` alone on a phone. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const isWide = useIsWideLayout();
  return (
    <View className="flex-1 flex-row bg-background">
      <View
        className={isWide ? 'w-[42%] min-w-[320px] max-w-[420px] border-r border-border' : 'flex-1'}
      >
        {list}
      </View>
      {isWide && <View className="flex-1">{detail}</View>}
    </View>
  );
}
