import { MissingRecordScreen } from '@/components/ui';
import { type Annotation, Annotator } from '@/features/annotation';
import { useRecord, useWrite } from '@/hooks';
import { updateRecord } from '@/services/database';
import type { ScreenProps } from '@/services/navigation';

import { useFileUri } from '../hooks/useFileUri';

export function AnnotatorScreen({ route }: ScreenProps<'Annotator'>) {
  const { mediaId } = route.params;
  const write = useWrite();
  const media = useRecord('media', mediaId);
  const image = useFileUri(media?.kind === 'photo' ? mediaId : null);
  if (!media) return <MissingRecordScreen record={media} />;
  if (media.kind !== 'photo') return <MissingRecordScreen record={null} />;

  async function saveAnnotations(annotations: Annotation[]) {
    const { isSaved } = await write((transaction) =>
      updateRecord(transaction, 'media', mediaId, { annotations }),
    );
    return isSaved;
  }

  return (
    <Annotator
      image={image}
      imageSize={{ width: media.width, height: media.height }}
      initialAnnotations={media.annotations}
      onSave={saveAnnotations}
    />
  );
}
