import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  CardList,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  type IconName,
  ListRow,
  LoadingState,
  NoResults,
  Screen,
  ScreenHeader,
  SearchField,
  SplitView,
} from '@/components/ui';
import { useIsWideLayout, useSearchResults } from '@/hooks';

export type RowDescription = {
  icon: IconName;
  /** Replaces the icon's tile. */
  leading?: ReactElement;
  title: string;
  subtitle: string;
  actions?: ReactElement;
};

type Props<Row> = {
  title: string;
  searchLabel: string;
  emptyState: { icon: IconName; title: string; message: string };
  addAction?: { label: string; onPress: () => void };
  rows: Row[] | undefined;
  getSearchText: (row: Row) => string;
  describeRow: (row: Row) => RowDescription;
  /** Opens a row's own screen, on a phone. */
  onOpenRow: (row: Row) => void;
  /** Draws a row's detail beside the list, on a wide screen. */
  renderDetail: (row: Row) => ReactElement;
  pullToRefresh: { refreshing: boolean; onRefresh: () => void };
};

/** A tab with a searchable list: properties, contacts or templates. */
export function DirectoryScreen<Row extends { id: string }>({
  title,
  searchLabel,
  emptyState,
  addAction,
  rows,
  getSearchText,
  describeRow,
  onOpenRow,
  renderDetail,
  pullToRefresh,
}: Props<Row>) {
  const isWide = useIsWideLayout();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const results = useSearchResults(rows, query, getSearchText);
  const header = <ScreenHeader variant="tab" title={title} />;

  if (!rows)
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  const selectedRow = rows.find((row) => row.id === selectedId) ?? rows[0];
  if (!selectedRow) {
    return (
      <Screen header={header}>
        <EmptyState {...emptyState} action={addAction && { ...addAction, icon: 'add' }} />
      </Screen>
    );
  }

  const list = (
    <Screen
      isScrollable={false}
      header={
        <>
          {header}
          <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
        </>
      }
    >
      <CardList
        {...pullToRefresh}
        data={results}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        ListEmptyComponent={<NoResults />}
        renderItem={({ item: row }) => (
          <ListRow
            {...describeRow(row)}
            isSelected={isWide && row === selectedRow}
            onPress={() => (isWide ? setSelectedId(row.id) : onOpenRow(row))}
          />
        )}
      />
      {addAction && <FloatingButton {...addAction} />}
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={
        <View key={selectedRow.id} className="flex-1">
          {renderDetail(selectedRow)}
        </View>
      }
    />
  );
}
