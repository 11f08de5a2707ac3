import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Stepper, Typography } from '@/components/ui';
import { MediaStrip } from '@/features/media';
import { useDeleteWithUndo, useLanguage } from '@/hooks';
import type { Item, Report } from '@/services/database';
import { AutosavedTextField } from '@/components/autosave';

import { describeItem } from '../../domain/itemDescription';
import { useItemEdits } from '../../hooks/useItemEdits';
import { NotesField } from '../NotesField';
import { ItemChips } from './ItemChips';
import { ItemConditionPicker } from './ItemConditionPicker';
import { getItemTitle } from './itemText';
import { MoveInCard } from './MoveInCard';

type Props = { report: Report; item: Item; onClose: () => void };

export function ItemSheet({ report, item, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { updateItem } = useItemEdits(item.roomId);
  const isReadOnly = report.status !== 'draft';

  const quantityStepper = (
    <Stepper
      label={t('inspection.item.quantity')}
      value={item.quantity}
      isDisabled={item.isMissing}
      onChange={(value) =>
        updateItem(item.id, ({ quantity }) => ({
          quantity: Math.max(1, quantity + value - item.quantity),
        }))
      }
    />
  );

  return (
    <Sheet
      isOpen
      isTall={!isReadOnly}
      footer={!isReadOnly && <Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
      title={isReadOnly ? getItemTitle(item) : item.name}
      trailing={isReadOnly ? undefined : quantityStepper}
    >
      {item.moveIn && <MoveInCard item={item} moveIn={item.moveIn} isReadOnly={isReadOnly} />}
      <ItemConditionPicker item={item} isReadOnly={isReadOnly} />
      {isReadOnly ? (
        <Typography selectable>
          {describeItem(item, language) || t('inspection.item.noDescription')}
        </Typography>
      ) : (
        <>
          {!item.isMissing && <ItemChips item={item} />}
          <Typography variant="cardTitle" className="-mb-1.5">
            {t('inspection.item.description')}
          </Typography>
          <NotesField
            isLabelHidden
            label={t('inspection.item.description')}
            placeholder={t('inspection.item.descriptionPlaceholder')}
            reference={{ entity: 'item', id: item.id, field: 'description' }}
            storedValue={item.description}
          />
        </>
      )}
      <MediaStrip
        reportId={report.id}
        roomId={item.roomId}
        itemId={item.id}
        overlayMediaIds={item.moveIn?.mediaIds}
        isReadOnly={isReadOnly}
      />
      {!isReadOnly && !item.moveIn && <RenameAndDelete item={item} onDeleted={onClose} />}
    </Sheet>
  );
}

/** An item that the move-in recorded keeps its name, and is marked missing instead of deleted. */
function RenameAndDelete({ item, onDeleted }: { item: Item; onDeleted: () => void }) {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const [isRenaming, setIsRenaming] = useState(false);
  if (isRenaming) {
    return (
      <AutosavedTextField
        isRequired
        autoFocus
        label={t('inspection.item.name')}
        reference={{ entity: 'item', id: item.id, field: 'name' }}
        storedValue={item.name}
        enterKeyHint="done"
        onSubmitEditing={() => setIsRenaming(false)}
      />
    );
  }
  return (
    <View className="-mx-3 -my-1.5 flex-row flex-wrap justify-between">
      <Button
        variant="text"
        icon="create-outline"
        label={t('inspection.room.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <Button
        variant="text"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={async () => {
          const message = t('inspection.deleted', { name: item.name });
          if (await deleteWithUndo('item', item.id, message)) onDeleted();
        }}
      />
    </View>
  );
}
