import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';

import type { CaptureTarget } from '../domain/captures';
import { useTargetMedia } from '../hooks/useMedia';
import { MediaThumbnail } from './MediaThumbnail';
import { PendingCaptureTile } from './PendingCaptureTile';

/** The last shot of `target`, with the number of shots. */
export function LatestCapture({ target }: { target: CaptureTarget }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { saved, pending } = useTargetMedia(target);
  const latest = saved.at(-1);
  const count = saved.length + pending.length;
  if (count === 0) return null;

  const mediaIds = saved.map((media) => media.id);
  return (
    <View>
      {pending[0] && <PendingCaptureTile capture={pending[0]} className="h-14 w-14" />}
      {!pending[0] && latest && (
        <MediaThumbnail
          media={latest}
          label={t('media.strip.showAll', { count })}
          className="h-14 w-14"
          onPress={() =>
            navigation.navigate('MediaViewer', { mediaIds, initialMediaId: latest.id })
          }
        />
      )}
      <View className="pointer-events-none absolute -right-2 -top-2 min-w-[22px] items-center rounded-full bg-accent px-1.5 py-[3px]">
        <Typography variant="badge" color="onAccent">
          {count}
        </Typography>
      </View>
    </View>
  );
}
