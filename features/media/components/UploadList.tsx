import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  IconTile,
  ListRow,
  ProgressBar,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { useRecord } from '@/hooks';
import { formatByteCount, joinDetails } from '@/utils/format';

import type { Upload } from '../domain/uploads';
import { useFailedCaptureDialog } from '../hooks/useFailedCaptureDialog';
import { useMediaServices } from '../hooks/useMediaServices';
import { useTargetName } from '../hooks/useTargetName';
import { useUploads } from '../hooks/useUploads';
import { MediaThumbnail } from './MediaThumbnail';

const MAX_ROW_COUNT = 8;
const STATE_ORDER = ['failed', 'uploading', 'waiting'];

const errorKeys: Record<string, 'serverFull' | 'tooLarge' | 'refused' | undefined> = {
  storage_full: 'serverFull',
  photo_too_large: 'tooLarge',
  video_too_large: 'tooLarge',
  invalid_media: 'refused',
};

function UploadRow({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const { uploads } = useMediaServices();
  const media = useRecord('media', upload.mediaId);
  const targetName = useTargetName(media ?? {});
  const kind = upload.mediaId ? (media?.kind ?? 'photo') : 'signature';
  const title = joinDetails(t(`media.kinds.${kind}`), targetName);
  const isFailed = upload.state === 'failed';
  const errorKey = errorKeys[upload.errorCode ?? ''];
  return (
    <Card borderTone={isFailed ? 'danger' : 'neutral'} className="flex-row items-center gap-3">
      {media ? (
        <MediaThumbnail media={media} className="h-11 w-11" />
      ) : (
        <IconTile icon={upload.mediaId ? 'image-outline' : 'create-outline'} />
      )}
      <View className="flex-1 gap-0.5">
        <Typography variant="cardTitle">{title}</Typography>
        <Typography variant="metadata" color={isFailed ? 'danger' : 'secondary'}>
          {joinDetails(
            t(`media.uploads.states.${upload.state}`),
            errorKey ? t(`media.uploads.errors.${errorKey}`) : formatByteCount(upload.byteCount),
          )}
        </Typography>
        {(upload.state === 'uploading' || upload.progress > 0) && (
          <ProgressBar label={title} fraction={upload.progress} />
        )}
      </View>
      {isFailed && (
        <Button
          variant="outline"
          isCompact
          label={t('common.retry')}
          onPress={() => uploads.retry(upload.fileIds)}
        />
      )}
    </Card>
  );
}

/** The files that the server lacks, for one report or the whole account. */
export function UploadList({ reportId }: { reportId?: string }) {
  const { t } = useTranslation();
  const showFailure = useFailedCaptureDialog();
  const { uploads, captures, failedUploads, retryUploads } = useUploads(reportId);
  const failedCaptures = captures.filter((capture) => capture.errorCode);
  const processingCount = captures.length - failedCaptures.length;
  if (uploads.length + captures.length === 0) return null;

  const rows = sortBy(uploads, [(upload) => STATE_ORDER.indexOf(upload.state)]);
  const retryAction = { label: t('media.uploads.retryAll'), onPress: retryUploads };
  return (
    <View className="gap-3">
      <SectionHeader
        title={t('media.uploads.title', { count: uploads.length + captures.length })}
        action={failedUploads.length > 1 ? retryAction : undefined}
      />
      {failedCaptures.map((capture) => (
        <ListRow
          key={capture.id}
          icon="alert-circle-outline"
          title={t(`media.kinds.${capture.kind}`)}
          subtitle={t('media.capture.failed')}
          onPress={() => showFailure(capture)}
        />
      ))}
      {processingCount > 0 && (
        <ListRow
          icon="hourglass-outline"
          title={t('media.uploads.processing', { count: processingCount })}
        />
      )}
      {rows.slice(0, MAX_ROW_COUNT).map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {rows.length > MAX_ROW_COUNT && (
        <Typography variant="metadata" className="text-center">
          {t('media.uploads.more', { count: rows.length - MAX_ROW_COUNT })}
        </Typography>
      )}
    </View>
  );
}
