import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyState,
  IconButton,
  MissingRecordScreen,
  ProgressBar,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useLiveQuery, useRecord } from '@/hooks';
import type { Item, Room } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

import {
  type FingerprintedItem,
  groupMediaByItemId,
  readHasBaseline,
  refreshRoomItems,
} from '../../data/queries';
import { isItemChanged } from '../../domain/comparison';
import { isItemAnswered } from '../../domain/itemChanges';
import { useScrollToCard } from '../../hooks/useScrollToCard';
import type { StepViewProps } from '../step/types';
import { AddItemSheet } from './AddItemSheet';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { RoomFooter } from './RoomFooter';
import { RoomListHeader } from './RoomListHeader';
import { RoomMenu } from './RoomMenu';

type Props = StepViewProps & { roomId: string; itemId?: string };
type RoomContent = { items: FingerprintedItem[]; hasBaseline: boolean };

export function RoomView({ roomId, ...props }: Props) {
  const { id: reportId, type } = props.report;
  const room = useRecord('room', roomId);
  const content = useLiveQuery<RoomContent>(
    ['roomContent', roomId, type],
    async (queries, previous) => ({
      items: await refreshRoomItems(queries, roomId, previous?.items),
      hasBaseline: type === 'move_out' && (await readHasBaseline(queries, reportId)),
    }),
  );
  if (room === null) return <MissingRecordScreen record={null} />;
  if (!room || !content) return <MissingRecordScreen record={undefined} />;
  return <LoadedRoomView {...props} {...content} room={room} />;
}

type LoadedProps = Omit<Props, 'roomId'> & RoomContent & { room: Room };

function LoadedRoomView(props: LoadedProps) {
  const { report, room, items, hasBaseline, itemId, variant, onOpenStep } = props;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'addItem' | null>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const [addedItemId, setAddedItemId] = useState<string>();
  const highlightedItemId = addedItemId ?? itemId;
  const scrollProps = useScrollToCard(items, highlightedItemId);
  const mediaByItemId = useLiveQuery(['mediaByItem', room.id], (queries) =>
    groupMediaByItemId(queries, room.id),
  );
  const isReadOnly = report.status !== 'draft';
  const openItem = items.find((item) => item.id === openItemId);
  const answeredCount = items.filter(isItemAnswered).length;
  const changedCount = hasBaseline ? items.filter(isItemChanged).length : 0;
  const progressText = t('inspection.room.progress', { count: answeredCount, total: items.length });
  const closeSheet = () => setOpenSheet(null);

  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <ItemRow
        reportId={room.reportId}
        item={item}
        media={mediaByItemId?.[item.id]}
        hasBaseline={hasBaseline}
        isReadOnly={isReadOnly}
        isHighlighted={item.id === highlightedItemId}
        onOpen={setOpenItemId}
      />
    ),
    [room.reportId, mediaByItemId, hasBaseline, isReadOnly, highlightedItemId],
  );

  const header = (
    <>
      <ScreenHeader
        variant={variant}
        title={room.name}
        subtitle={joinDetails(
          progressText,
          changedCount > 0 && t('inspection.changes.count', { count: changedCount }),
        )}
        trailing={
          !isReadOnly && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('inspection.actionsFor', { name: room.name })}
              onPress={() => setOpenSheet('menu')}
            />
          )
        }
      />
      <ProgressBar label={progressText} fraction={answeredCount / items.length} />
    </>
  );
  const footer = (
    <RoomFooter
      report={report}
      roomId={room.id}
      items={items}
      onAddItem={() => setOpenSheet('addItem')}
      onOpenStep={onOpenStep}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <CardList
        {...scrollProps}
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={<RoomListHeader report={report} room={room} items={items} />}
        ListEmptyComponent={
          <EmptyState
            icon="list-outline"
            title={t('inspection.room.emptyTitle')}
            message={t(`inspection.room.${isReadOnly ? 'emptyReadOnly' : 'emptyMessage'}`)}
          />
        }
      />
      {openItem && (
        <ItemSheet
          key={openItem.id}
          report={report}
          item={openItem}
          onClose={() => setOpenItemId(null)}
        />
      )}
      {!isReadOnly && (
        <>
          <AddItemSheet
            isOpen={openSheet === 'addItem'}
            onClose={closeSheet}
            room={room}
            items={items}
            onAdded={setAddedItemId}
          />
          <RoomMenu
            roomId={room.id}
            isOpen={openSheet === 'menu'}
            onClose={closeSheet}
            onDeleted={variant === 'screen' ? navigation.goBack : undefined}
          />
        </>
      )}
    </Screen>
  );
}
