import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaThumbnail, useMediaByIds } from '@/features/media';
import { useRootNavigation } from '@/services/navigation';

const MAX_TILE_COUNT = 4;

/** Shows the first photos. The viewer reaches the others. */
export function MoveInPhotos({ mediaIds }: { mediaIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const moveInMedia = useMediaByIds(mediaIds);
  return (
    <View className="h-16 flex-row gap-2">
      {moveInMedia.slice(0, MAX_TILE_COUNT).map((media, index) => (
        <MediaThumbnail
          key={media.id}
          media={media}
          label={t('inspection.moveIn.photo', { number: index + 1 })}
          className="h-16 max-w-[23.5%] flex-1 sm:max-w-[96px]"
          onPress={() => navigation.navigate('MediaViewer', { mediaIds, initialMediaId: media.id })}
        />
      ))}
    </View>
  );
}
