import { useRecord } from '@/hooks';
import { joinDetails } from '@/utils/format';

type Target = { roomId?: string | null; itemId?: string | null };

/** Returns `Cuisine · Murs`, or an empty string outside a room. */
export function useTargetName({ roomId, itemId }: Target): string {
  const room = useRecord('room', roomId);
  const item = useRecord('item', itemId);
  return joinDetails(room?.name, item?.name);
}
