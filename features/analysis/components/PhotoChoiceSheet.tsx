import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Touchable } from '@/components/ui';
import { MediaThumbnail } from '@/features/media';
import type { Media } from '@/services/database';

type Props = {
  isOpen: boolean;
  photos: Media[];
  onChoose: (mediaId: string) => unknown;
  onCapture: () => unknown;
  onClose: () => void;
};

export function PhotoChoiceSheet({ isOpen, photos, onChoose, onCapture, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('analysis.analyzePhoto')}
      subtitle={t('analysis.photo.hint')}
    >
      <Button icon="camera-outline" label={t('analysis.photo.capture')} onPress={onCapture} />
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('analysis.photo.choose', { number: index + 1 })}
            onPress={() => onChoose(photo.id)}
          >
            <MediaThumbnail media={photo} className="h-20 w-20" />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
