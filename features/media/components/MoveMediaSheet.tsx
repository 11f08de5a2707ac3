import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceChips, Sheet, showUndoToast } from '@/components/ui';
import { useWrite } from '@/hooks';
import { type Media, updateRecord } from '@/services/database';

import { useRoomTree } from '../hooks/useMedia';

const WHOLE_ROOM = 'wholeRoom';

type Parent = Pick<Media, 'roomId' | 'itemId'>;

export function MoveMediaSheet({ media, onClose }: { media: Media; onClose: () => void }) {
  const { t } = useTranslation();
  const write = useWrite();
  const rooms = useRoomTree(media.reportId) ?? [];
  const initialParent: Parent = { roomId: media.roomId, itemId: media.itemId };
  const [parent, setParent] = useState(initialParent);
  const room = rooms.find(({ id }) => id === parent.roomId);

  const saveParent = (values: Parent) =>
    write((transaction) => updateRecord(transaction, 'media', media.id, values));

  async function moveMedia() {
    if (!(await saveParent(parent)).isSaved) return;
    onClose();
    showUndoToast(t(`media.move.moved.${media.kind}`), () => saveParent(initialParent));
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('media.move.title')}>
      <ChoiceChips
        label={t('media.move.room')}
        options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
        value={parent.roomId}
        onChange={(roomId) => setParent({ roomId, itemId: null })}
      />
      {room && (
        <ChoiceChips
          label={t('media.move.item')}
          options={[
            { value: WHOLE_ROOM, label: t('media.move.wholeRoom') },
            ...room.items.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={parent.itemId ?? WHOLE_ROOM}
          onChange={(id) => setParent({ roomId: room.id, itemId: id === WHOLE_ROOM ? null : id })}
        />
      )}
      <Button
        label={t('media.move.confirm')}
        isDisabled={
          parent.roomId === initialParent.roomId && parent.itemId === initialParent.itemId
        }
        onPress={moveMedia}
      />
    </Sheet>
  );
}
