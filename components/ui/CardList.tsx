import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from './ScreenScrollView';

function Separator() {
  return <View className="h-3" />;
}

type Props<Row> = FlashListProps<Row> & { bottomPadding?: number; ref?: Ref<FlashListRef<Row>> };

/** A virtualised list of cards, for a `Screen` with `isScrollable={false}`. */
export function CardList<Row extends { id: string }>({ bottomPadding = 16, ...props }: Props<Row>) {
  return (
    <FlashList
      keyExtractor={(row) => row.id}
      ItemSeparatorComponent={Separator}
      renderScrollComponent={ScreenScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomPadding }}
      {...props}
    />
  );
}
