import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, LoadingState, ScreenHeader, showToast } from '@/components/ui';
import { useIsLandscape, useLiveQuery, useRecord } from '@/hooks';
import type { Media } from '@/services/database';
import type { ScreenProps } from '@/services/navigation';
import { formatDateTime } from '@/utils/format';

import { DarkScreen } from '../components/DarkScreen';
import { Filmstrip } from '../components/Filmstrip';
import { PhotoView } from '../components/PhotoView';
import { VideoPlayback } from '../components/VideoPlayback';
import { ViewerActions } from '../components/ViewerActions';
import { ViewerPager } from '../components/ViewerPager';
import { selectMediaByIds } from '../data/queries';
import { buildFileName } from '../domain/captures';
import { parseIdList } from '../domain/routeParameters';
import { useFiles } from '../hooks/useMediaServices';
import { useTargetName } from '../hooks/useTargetName';

/** After a deletion, the viewer shows the next media, or else the last. */
function findCurrentMedia(rows: Media[], mediaIds: string[], selectedId: string) {
  const candidateIds = new Set(mediaIds.slice(mediaIds.indexOf(selectedId)));
  return rows.find((row) => candidateIds.has(row.id)) ?? rows.at(-1);
}

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>) {
  const { t } = useTranslation();
  const files = useFiles();
  const isLandscape = useIsLandscape();
  const mediaIds = parseIdList(route.params.mediaIds);
  const { initialMediaId = mediaIds[0] ?? '' } = route.params;
  const rows = useLiveQuery(['mediaByIds', mediaIds], (queries) =>
    selectMediaByIds(queries, mediaIds),
  );
  const [selectedId, setSelectedId] = useState(initialMediaId);
  const media = rows && findCurrentMedia(rows, mediaIds, selectedId);
  const isEditable = useRecord('report', media?.reportId)?.status === 'draft';
  const targetName = useTargetName(media ?? {});
  const isEmpty = rows?.length === 0;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (!rows || !media) {
    return (
      <DarkScreen header={<ScreenHeader title={t('media.kinds.photo')} />}>
        <LoadingState />
      </DarkScreen>
    );
  }

  const index = rows.indexOf(media);
  const selectAdjacentMedia = (step: number) => setSelectedId((rows[index + step] ?? media).id);
  const openAnnotator =
    isEditable && media.kind === 'photo'
      ? () => navigation.navigate('Annotator', { mediaId: media.id })
      : undefined;
  const shareMedia = () =>
    files
      .shareFile(media.id, buildFileName(`palier-${media.id.slice(0, 8)}`, media.mimeType))
      .catch(() => showToast({ message: t('media.viewer.shareFailed'), tone: 'danger' }));

  const actions = isEditable && <ViewerActions media={media} onAnnotate={openAnnotator} />;
  const hasSiblings = rows.length > 1;

  // In landscape the controls move up and aside, so that the photo keeps the screen's height.
  return (
    <DarkScreen
      header={
        <ScreenHeader
          title={targetName || t(`media.kinds.${media.kind}`)}
          subtitle={formatDateTime(media.capturedAt)}
          trailing={
            <>
              {isLandscape && actions && <View className="w-80">{actions}</View>}
              <IconButton
                icon="share-outline"
                label={t('media.viewer.share')}
                onPress={shareMedia}
              />
            </>
          }
        />
      }
      footer={!isLandscape && actions}
    >
      <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        <View key={media.id} className="flex-1">
          {media.kind === 'photo' ? (
            <PhotoView media={media} onSwipe={selectAdjacentMedia} onTap={openAnnotator} />
          ) : (
            <VideoPlayback media={media} />
          )}
        </View>
        {hasSiblings && !isLandscape && (
          <Filmstrip rows={rows} index={index} onSelect={setSelectedId} />
        )}
        {hasSiblings && (
          <ViewerPager
            index={index}
            count={rows.length}
            onStep={selectAdjacentMedia}
            isVertical={isLandscape}
          />
        )}
      </View>
    </DarkScreen>
  );
}
