import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  Button,
  CardList,
  EmptyState,
  LoadingState,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { useRecord } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

import { MediaThumbnail } from '../components/MediaThumbnail';
import { buildGalleryRows, type GalleryRow, type GalleryTile } from '../domain/gallery';
import { useReportMedia, useRoomTree } from '../hooks/useMedia';

const MIN_WIDTH_FOR_FIVE_COLUMNS = 600;

export function GalleryScreen({ route, navigation }: ScreenProps<'Gallery'>) {
  const { t } = useTranslation();
  const { reportId, roomId, itemId } = route.params;
  const columnCount = useWindowDimensions().width >= MIN_WIDTH_FOR_FIVE_COLUMNS ? 5 : 3;
  const isEditable = useRecord('report', reportId)?.status === 'draft';
  const mediaRows = useReportMedia(reportId).filter(
    (media) => (!roomId || media.roomId === roomId) && (!itemId || media.itemId === itemId),
  );
  const rooms = useRoomTree(reportId);
  const rows = buildGalleryRows(mediaRows, rooms ?? [], columnCount);
  const mediaIds = rows.flatMap((row) =>
    row.type === 'tiles' ? row.tiles.map((tile) => tile.media.id) : [],
  );
  const videoCount = mediaRows.filter((media) => media.kind === 'video').length;
  const photoCount = mediaRows.length - videoCount;

  function renderTile({ media, itemName }: GalleryTile) {
    const number = mediaIds.indexOf(media.id) + 1;
    return (
      <>
        <MediaThumbnail
          media={media}
          label={joinDetails(t(`media.numbered.${media.kind}`, { number }), itemName)}
          className="aspect-square w-full"
          onPress={() => navigation.navigate('MediaViewer', { mediaIds, initialMediaId: media.id })}
        />
        {itemName && (
          <Typography variant="metadata" numberOfLines={1}>
            {itemName}
          </Typography>
        )}
      </>
    );
  }

  function renderRow({ item: row }: { item: GalleryRow }) {
    if (row.type === 'heading') {
      return <SectionHeader title={row.title ?? t('media.gallery.noRoom')} />;
    }
    return (
      <View className="flex-row gap-3">
        {range(columnCount).map((column) => (
          <View key={column} className="flex-1 gap-1">
            {row.tiles[column] && renderTile(row.tiles[column])}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Screen
      isScrollable={rows.length === 0}
      header={
        <ScreenHeader
          title={t('media.gallery.title')}
          subtitle={joinDetails(
            photoCount > 0 && t('media.gallery.photoCount', { count: photoCount }),
            videoCount > 0 && t('media.gallery.videoCount', { count: videoCount }),
          )}
        />
      }
      footer={
        isEditable &&
        roomId && (
          <Button
            icon="camera-outline"
            label={t('media.strip.addPhoto')}
            onPress={() => navigation.navigate('Camera', route.params)}
          />
        )
      }
    >
      {!rooms && <LoadingState />}
      {rooms && rows.length === 0 && (
        <EmptyState
          icon="images-outline"
          title={t('media.gallery.empty.title')}
          message={t(isEditable ? 'media.gallery.empty.message' : 'media.gallery.empty.finalised')}
        />
      )}
      {rooms && rows.length > 0 && (
        <CardList data={rows} renderItem={renderRow} getItemType={(row) => row.type} />
      )}
    </Screen>
  );
}
