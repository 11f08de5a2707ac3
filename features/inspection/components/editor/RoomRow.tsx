import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, IconButton, ListRow } from '@/components/ui';
import { getRoomIcon } from '@/features/catalog';
import { joinDetails } from '@/utils/format';

import { countRemainingItems, type RoomProgress } from '../../domain/progress';

type RoomRowProps = {
  room: RoomProgress;
  mediaCount: number;
  proposalCount: number;
  isSelected: boolean;
  onPress: () => void;
};

export function RoomRow({ room, mediaCount, proposalCount, isSelected, onPress }: RoomRowProps) {
  const { t } = useTranslation();
  const remainingCount = countRemainingItems(room);
  const isComplete = remainingCount === 0;
  const subtitle = joinDetails(
    isComplete
      ? t('reports.itemCount', { count: room.itemCount })
      : t('inspection.room.progress', { count: room.answeredCount, total: room.itemCount }),
    room.defectCount > 0 && t('inspection.editor.defectCount', { count: room.defectCount }),
    mediaCount > 0 && t('inspection.editor.photoCount', { count: mediaCount }),
    proposalCount > 0 && t('inspection.editor.proposalCount', { count: proposalCount }),
  );
  const tick = (
    <View accessible role="img" aria-label={t('inspection.editor.complete')}>
      <Icon name="checkmark-circle" size={26} color="success" />
    </View>
  );
  const remainingBadge = room.answeredCount > 0 && (
    <Badge tone="warning" label={t('inspection.editor.remaining', { count: remainingCount })} />
  );
  return (
    <ListRow
      icon={getRoomIcon(room.roomType)}
      title={room.name}
      subtitle={subtitle}
      trailing={isComplete ? tick : remainingBadge || undefined}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

type ArrangeableRoomRowProps = {
  room: RoomProgress;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => unknown;
  onOpenMenu: () => void;
};

export function ArrangeableRoomRow({
  room,
  isFirst,
  isLast,
  onMove,
  onOpenMenu,
}: ArrangeableRoomRowProps) {
  const { t } = useTranslation();
  const { name } = room;
  return (
    <ListRow
      title={name}
      subtitle={t('reports.itemCount', { count: room.itemCount })}
      actions={
        <>
          <IconButton
            variant="plain"
            icon="arrow-up"
            label={t('inspection.editor.moveUp', { name })}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            variant="plain"
            icon="arrow-down"
            label={t('inspection.editor.moveDown', { name })}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t('inspection.actionsFor', { name })}
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}
