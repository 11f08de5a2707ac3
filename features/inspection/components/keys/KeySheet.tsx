import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
import { useDeleteWithUndo } from '@/hooks';
import type { KeyEntry } from '@/services/database';
import { AutosavedTextField } from '@/components/autosave';

export function KeySheet({ keyEntry, onClose }: { keyEntry: KeyEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const { id, label, purpose } = keyEntry;
  return (
    <Sheet isOpen onClose={onClose} title={label}>
      <AutosavedTextField
        isRequired
        selectTextOnFocus
        label={t('inspection.keys.label')}
        reference={{ entity: 'key_entry', id, field: 'label' }}
        storedValue={label}
      />
      <AutosavedTextField
        label={t('inspection.keys.purpose')}
        hint={t('inspection.keys.purposeHint')}
        autoFocus={purpose === ''}
        reference={{ entity: 'key_entry', id, field: 'purpose' }}
        storedValue={purpose}
        enterKeyHint="done"
        onSubmitEditing={onClose}
      />
      {keyEntry.previousCount === null && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={async () => {
            const message = t('inspection.deleted', { name: label });
            if (await deleteWithUndo('key_entry', id, message)) onClose();
          }}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
