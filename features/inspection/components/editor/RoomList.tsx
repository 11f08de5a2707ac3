import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, SectionHeader, showUndoToast } from '@/components/ui';
import { usePendingAnalyses } from '@/features/analysis';
import { addRooms, createRoomFromTemplate, type RoomOutline } from '@/features/reports';
import { TemplatePickerSheet } from '@/features/templates';
import { useLanguage, useLiveQuery, useWrite } from '@/hooks';
import { deleteRecord } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

import { countMediaByRoomId } from '../../data/queries';
import { moveRoom } from '../../data/roomEdits';
import { RoomMenu } from '../room/RoomMenu';
import { ArrangeableRoomRow, RoomRow } from './RoomRow';
import type { EditorSectionProps } from './types';

export function RoomList({ report, progress, selectedStep, onOpenStep }: EditorSectionProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const language = useLanguage();
  const write = useWrite();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isArranging, setIsArranging] = useState(false);
  const [menuRoomId, setMenuRoomId] = useState<string | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const mediaCounts = useLiveQuery(['mediaCountByRoom', report.id], (queries) =>
    countMediaByRoomId(queries, report.id),
  );
  const pendingAnalyses = usePendingAnalyses(report.id);
  const { rooms } = progress;
  const isDraft = report.status === 'draft';
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('inspection.editor.addRoom'),
    icon: 'add',
    onPress: () => setIsPickerOpen(true),
  } as const;

  async function addRoom(template: RoomOutline): Promise<void> {
    const room = createRoomFromTemplate(template, language);
    const result = await write((transaction) => addRooms(transaction, report.id, [room]));
    if (!result.isSaved) return;
    showUndoToast(t('inspection.editor.roomAdded', { name: room.name }), () =>
      write((transaction) => deleteRecord(transaction, 'room', result.value[0]!)),
    );
  }

  return (
    <>
      {rooms.length > 0 && (
        <SectionHeader
          title={t('inspection.editor.rooms')}
          action={isDraft ? addAction : undefined}
        />
      )}
      {rooms.length === 0 && isDraft && (
        <EmptyState
          icon="grid-outline"
          title={t('inspection.editor.emptyTitle')}
          message={t('inspection.editor.emptyMessage')}
          action={{ ...addAction, label: t('inspection.editor.addRoom') }}
        >
          <Button
            variant="text"
            icon="document-attach-outline"
            label={t('inspection.editor.import')}
            onPress={() => navigation.navigate('ImportReport', { reportId: report.id })}
          />
        </EmptyState>
      )}
      {rooms.map((room, index) =>
        isArranging && isDraft ? (
          <ArrangeableRoomRow
            key={room.id}
            room={room}
            isFirst={index === 0}
            isLast={index === rooms.length - 1}
            onMove={(offset) =>
              write((transaction) => moveRoom(transaction, report.id, room.id, offset))
            }
            onOpenMenu={() => {
              setMenuRoomId(room.id);
              setIsMenuOpen(true);
            }}
          />
        ) : (
          <RoomRow
            key={room.id}
            room={room}
            mediaCount={mediaCounts?.[room.id] ?? 0}
            proposalCount={
              pendingAnalyses?.find(({ roomId }) => roomId === room.id)?.proposalCount ?? 0
            }
            isSelected={selectedStep?.type === 'room' && selectedStep.roomId === room.id}
            onPress={() => onOpenStep({ type: 'room', roomId: room.id })}
          />
        ),
      )}
      {rooms.length > 0 && isDraft && (
        <Button
          variant="text"
          className="-my-1 -ml-3 self-start"
          icon={isArranging ? 'checkmark' : 'swap-vertical'}
          label={t(isArranging ? 'common.done' : 'inspection.editor.arrange')}
          onPress={() => setIsArranging(!isArranging)}
        />
      )}
      <TemplatePickerSheet
        isOpen={isPickerOpen && isDraft}
        onClose={() => setIsPickerOpen(false)}
        onPick={addRoom}
      />
      {isDraft && (
        <RoomMenu roomId={menuRoomId} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
