import { IconTile } from '@/components/ui';
import { MediaThumbnail } from '@/features/media';
import { useRecord } from '@/hooks';
import type { AnalysisRequest } from '@/services/database/schema/analysis';

/** The photo that was analysed, or a microphone for a dictation. */
export function RequestSource({ request }: { request: AnalysisRequest }) {
  const photo = useRecord('media', request.mediaId);
  if (photo) return <MediaThumbnail media={photo} className="h-14 w-14" />;
  return <IconTile icon={request.mediaId ? 'image-outline' : 'mic-outline'} />;
}
