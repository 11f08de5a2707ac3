import { AnnotationLayer } from '@/features/annotation';
import type { Media } from '@/services/database';

import { FileImage } from './FileImage';

type Props = { media: Media; uri: string; fit: 'cover' | 'contain' };

export function AnnotatedImage({ media, uri, fit }: Props) {
  return (
    <>
      <FileImage uri={uri} fit={fit} recyclingKey={media.id} />
      {media.annotations.length > 0 && (
        <AnnotationLayer annotations={media.annotations} imageSize={media} contentFit={fit} />
      )}
    </>
  );
}
