import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Chip, Typography } from '@/components/ui';
import { AnalysisBanner } from '@/features/analysis';
import { listItemNames, listMissingSurfaces } from '@/features/catalog';
import { MediaStrip } from '@/features/media';
import { useLanguage, useLiveQuery, useWrite } from '@/hooks';
import type { Item, Report, Room } from '@/services/database';

import { addItems } from '../../data/itemEdits';
import { findMaterialSource } from '../../data/queries';
import { planMaterialReuse } from '../../domain/itemChanges';
import { useItemEdits } from '../../hooks/useItemEdits';
import { FinalisedBanner } from '../step/FinalisedBanner';
import { MoveInPhotos } from './MoveInPhotos';

type Props = { report: Report; room: Room; items: Item[] };

export function RoomListHeader({ report, room, items }: Props) {
  const { t } = useTranslation();
  const isDraft = report.status === 'draft';
  return (
    <View className="gap-3 pb-3">
      <FinalisedBanner report={report} />
      {room.moveInMediaIds.length > 0 && (
        <View className="gap-1">
          <Typography variant="label" color="secondary">
            {t('inspection.moveIn.photos')}
          </Typography>
          <MoveInPhotos mediaIds={room.moveInMediaIds} />
          <Typography variant="label" color="secondary" className="-mb-2 mt-1">
            {t('inspection.moveIn.currentPhotos')}
          </Typography>
        </View>
      )}
      <MediaStrip
        reportId={report.id}
        roomId={room.id}
        overlayMediaIds={room.moveInMediaIds}
        isReadOnly={!isDraft}
      />
      {isDraft && <AnalysisBanner roomId={room.id} />}
      {isDraft && <MissingSurfacesBanner room={room} items={items} />}
      {isDraft && items.every((item) => !item.moveIn) && (
        <ReuseMaterialsChip room={room} items={items} />
      )}
    </View>
  );
}

function MissingSurfacesBanner({ room, items }: Omit<Props, 'report'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const write = useWrite();
  const surfaces = listMissingSurfaces(room.roomType, items);
  if (surfaces.length === 0) return null;
  const names = listItemNames(surfaces, language);
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={t('inspection.room.surfacesRequired')}
      action={{
        label: t('inspection.addNamed', { name: names.join(', ') }),
        onPress: () => write((transaction) => addItems(transaction, room.id, names)),
      }}
    />
  );
}

function ReuseMaterialsChip({ room, items }: Omit<Props, 'report'>) {
  const { t } = useTranslation();
  const { applyWithUndo } = useItemEdits(room.id);
  const source = useLiveQuery(['materialSource', room.id, room.order], (queries) =>
    findMaterialSource(queries, room),
  );
  if (!source || planMaterialReuse(items, source.items).length === 0) return null;
  return (
    <View className="-my-1 items-start">
      <Chip
        role="button"
        icon="color-wand-outline"
        label={t('inspection.room.reuseMaterials', { name: source.roomName })}
        onPress={() =>
          applyWithUndo(
            (storedItems) => planMaterialReuse(storedItems, source.items),
            (count) => t('inspection.room.materialsReused', { count }),
          )
        }
      />
    </View>
  );
}
