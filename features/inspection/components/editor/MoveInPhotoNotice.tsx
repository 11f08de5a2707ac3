import { OfflineMediaNotice } from '@/features/media';
import { useLiveQuery } from '@/hooks';

import { listReportItems, listRooms } from '../../data/queries';

export function MoveInPhotoNotice({ reportId }: { reportId: string }) {
  const mediaIds = useLiveQuery(['moveInMediaIds', reportId], async (queries) => [
    ...(await listRooms(queries, reportId)).flatMap((room) => room.moveInMediaIds),
    ...(await listReportItems(queries, reportId)).flatMap((item) => item.moveIn?.mediaIds ?? []),
  ]);
  return mediaIds ? <OfflineMediaNotice mediaIds={mediaIds} /> : null;
}
