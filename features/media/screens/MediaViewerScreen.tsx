import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, LoadingState, ScreenHeader, showToast, Typography } from '@/components/ui';
import { useLiveQuery, useRecord } from '@/hooks';
import type { Media } from '@/services/database';
import type { ScreenProps } from '@/services/navigation';
import { formatDateTime } from '@/utils/format';

import { DarkScreen } from '../components/DarkScreen';
import { PhotoView } from '../components/PhotoView';
import { VideoPlayback } from '../components/VideoPlayback';
import { ViewerActions } from '../components/ViewerActions';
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
  const turnPage = (step: number) => setSelectedId((rows[index + step] ?? media).id);
  const annotate =
    isEditable && media.kind === 'photo'
      ? () => navigation.navigate('Annotator', { mediaId: media.id })
      : undefined;
  const share = () =>
    files
      .shareFile(media.id, buildFileName(`palier-${media.id.slice(0, 8)}`, media.mimeType))
      .catch(() => showToast({ message: t('media.viewer.shareFailed'), tone: 'danger' }));

  return (
    <DarkScreen
      header={
        <ScreenHeader
          title={targetName || t(`media.kinds.${media.kind}`)}
          subtitle={formatDateTime(media.capturedAt)}
          trailing={
            <IconButton icon="share-outline" label={t('media.viewer.share')} onPress={share} />
          }
        />
      }
      footer={isEditable && <ViewerActions media={media} onAnnotate={annotate} />}
    >
      <View key={media.id} className="flex-1">
        {media.kind === 'photo' ? (
          <PhotoView media={media} onSwipe={turnPage} onTap={annotate} />
        ) : (
          <VideoPlayback media={media} />
        )}
      </View>
      {rows.length > 1 && (
        <View className="flex-row items-center justify-center gap-4 py-2">
          <IconButton
            variant="plain"
            icon="chevron-back"
            label={t('media.viewer.previous')}
            isDisabled={index === 0}
            onPress={() => turnPage(-1)}
          />
          <Typography variant="label" aria-live="polite">
            {t('media.viewer.position', { number: index + 1, total: rows.length })}
          </Typography>
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label={t('media.viewer.next')}
            isDisabled={index === rows.length - 1}
            onPress={() => turnPage(1)}
          />
        </View>
      )}
    </DarkScreen>
  );
}
