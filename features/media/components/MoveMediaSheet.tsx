import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceChips, Sheet, showUndoToast } from '@/components/ui';
import { useWrite } from '@/hooks';
import { type Media, updateRecord } from '@/services/database';

import { useRoomTree } from '../hooks/useMedia';

const WHOLE_ROOM = 'wholeRoom';

type Position = Pick<Media, 'roomId' | 'itemId'>;

export function MoveMediaSheet({ media, onClose }: { media: Media; onClose: () => void }) {
  const { t } = useTranslation();
  const write = useWrite();
  const rooms = useRoomTree(media.reportId) ?? [];
  const origin: Position = { roomId: media.roomId, itemId: media.itemId };
  const [position, setPosition] = useState(origin);
  const room = rooms.find(({ id }) => id === position.roomId);

  const savePosition = (values: Position) =>
    write((transaction) => updateRecord(transaction, 'media', media.id, values));

  async function move() {
    if (!(await savePosition(position)).isSaved) return;
    onClose();
    showUndoToast(t(`media.move.moved.${media.kind}`), () => savePosition(origin));
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('media.move.title')}>
      <ChoiceChips
        label={t('media.move.room')}
        options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
        value={position.roomId}
        onChange={(roomId) => setPosition({ roomId, itemId: null })}
      />
      {room && (
        <ChoiceChips
          label={t('media.move.item')}
          options={[
            { value: WHOLE_ROOM, label: t('media.move.wholeRoom') },
            ...room.items.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={position.itemId ?? WHOLE_ROOM}
          onChange={(id) => setPosition({ roomId: room.id, itemId: id === WHOLE_ROOM ? null : id })}
        />
      )}
      <Button
        label={t('media.move.confirm')}
        isDisabled={position.roomId === origin.roomId && position.itemId === origin.itemId}
        onPress={move}
      />
    </Sheet>
  );
}
