import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Media } from '@/services/database';

import { MediaThumbnail } from './MediaThumbnail';

const TILE_COUNT = 5;

type Props = { rows: Media[]; index: number; onSelect: (mediaId: string) => void };

/** The thumbnails around the one at `index`. */
export function Filmstrip({ rows, index, onSelect }: Props) {
  const { t } = useTranslation();
  const lastStart = Math.max(0, rows.length - TILE_COUNT);
  const start = clamp(index - Math.floor(TILE_COUNT / 2), 0, lastStart);
  return (
    <View className="flex-row justify-center gap-1 pt-3">
      {rows.slice(start, start + TILE_COUNT).map((media, offset) => (
        <View
          key={media.id}
          className={`rounded-card border-2 p-0.5 ${start + offset === index ? 'border-content' : 'border-background'}`}
        >
          <MediaThumbnail
            media={media}
            label={t('media.viewer.show', { number: start + offset + 1 })}
            className="h-12 w-12"
            onPress={() => onSelect(media.id)}
          />
        </View>
      ))}
    </View>
  );
}
