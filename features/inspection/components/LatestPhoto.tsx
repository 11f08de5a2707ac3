import { MediaThumbnail } from '@/features/media';
import type { Media } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

type Props = { media: Media[]; label: string; className: string };

/** The last of `media`, which opens them all. Renders nothing when there is none. */
export function LatestPhoto({ media, label, className }: Props) {
  const navigation = useRootNavigation();
  const latest = media.at(-1);
  if (!latest) return null;
  const mediaIds = media.map(({ id }) => id);
  return (
    <MediaThumbnail
      media={latest}
      label={label}
      className={className}
      onPress={() => navigation.navigate('MediaViewer', { mediaIds, initialMediaId: latest.id })}
    />
  );
}
