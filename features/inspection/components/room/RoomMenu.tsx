import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type MenuAction, MenuSheet, Sheet, showToast } from '@/components/ui';
import { saveRoomAsTemplate } from '@/features/templates';
import { useDeleteWithUndo, usePermissions, useRecord, useWrite } from '@/hooks';
import type { Room, Transaction } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';
import { AutosavedTextField } from '@/components/autosave';

import { duplicateRoom } from '../../data/roomEdits';

type Props = {
  roomId: string | null;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
};

export function RoomMenu({ roomId, isOpen, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const write = useWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const { isOwner } = usePermissions();
  const room = useRecord('room', roomId);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!room) return null;

  const stopRenaming = () => setIsRenaming(false);
  const saveWithToast = async (
    edit: (transaction: Transaction, room: Room) => Promise<unknown>,
    message: string,
  ) => {
    const { isSaved } = await write((transaction) => edit(transaction, room));
    if (isSaved) showToast({ message });
  };

  const actions: (MenuAction | false)[] = [
    {
      label: t('inspection.room.rename'),
      icon: 'create-outline',
      onPress: () => setIsRenaming(true),
    },
    {
      label: t('inspection.room.duplicate'),
      icon: 'copy-outline',
      onPress: () => saveWithToast(duplicateRoom, t('inspection.room.duplicated')),
    },
    {
      label: t('media.gallery.title'),
      icon: 'images-outline',
      onPress: () => navigation.navigate('Gallery', { reportId: room.reportId, roomId: room.id }),
    },
    isOwner && {
      label: t('inspection.room.saveAsTemplate'),
      icon: 'albums-outline',
      onPress: () => saveWithToast(saveRoomAsTemplate, t('inspection.room.templateSaved')),
    },
    // Deleting a room of the move-in would drop its items from the comparison.
    room.previousRoomId === null && {
      label: t('inspection.room.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: async () => {
        const message = t('inspection.deleted', { name: room.name });
        if (await deleteWithUndo('room', room.id, message)) onDeleted?.();
      },
    },
  ];

  return (
    <>
      <MenuSheet isOpen={isOpen} onClose={onClose} title={room.name} actions={actions} />
      <Sheet isOpen={isRenaming} onClose={stopRenaming} title={t('inspection.room.rename')}>
        <AutosavedTextField
          isRequired
          autoFocus
          selectTextOnFocus
          label={t('inspection.room.name')}
          reference={{ entity: 'room', id: room.id, field: 'name' }}
          storedValue={room.name}
          enterKeyHint="done"
          onSubmitEditing={stopRenaming}
        />
        <Button label={t('common.done')} onPress={stopRenaming} />
      </Sheet>
    </>
  );
}
