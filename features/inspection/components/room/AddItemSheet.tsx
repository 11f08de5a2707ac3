import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ListRow, Sheet, type SheetProps, TextField, Typography } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/config/limits';
import { useLanguage, useWrite } from '@/hooks';
import type { Item, Room } from '@/services/database';
import { normalizeSearchText } from '@/utils/search';

import { addItems } from '../../data/itemEdits';
import { suggestItemNames } from '../../domain/itemSuggestions';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  room: Room;
  items: Item[];
  onAdded: (itemId: string) => void;
};

export function AddItemSheet({ isOpen, ...props }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet isTall isOpen={isOpen} onClose={props.onClose} title={t('inspection.addItem.title')}>
      <ItemChoices {...props} />
    </Sheet>
  );
}

function ItemChoices({ room, items, onClose, onAdded }: Omit<Props, 'isOpen'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const write = useWrite();
  const [query, setQuery] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const typedName = query.trim();
  const suggestions = suggestItemNames(query, room.roomType, items, language);
  const exactSuggestion = suggestions.find(
    (name) => normalizeSearchText(name) === normalizeSearchText(typedName),
  );

  async function addItem(name: string): Promise<void> {
    if (name === '' || isSaving) return;
    setIsSaving(true);
    const result = await write((transaction) => addItems(transaction, room.id, [name]));
    setIsSaving(false);
    if (!result.isSaved) return;
    onClose();
    onAdded(result.value[0]!);
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('inspection.item.name')}
        placeholder={t('inspection.addItem.placeholder')}
        icon="search"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => addItem(exactSuggestion ?? typedName)}
      />
      {typedName === '' && suggestions.length > 0 && (
        <Typography variant="cardTitle">{t('inspection.addItem.suggestions')}</Typography>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((name) => (
          <Chip key={name} role="button" icon="add" label={name} onPress={() => addItem(name)} />
        ))}
      </View>
      {typedName !== '' && !exactSuggestion && (
        <ListRow
          icon="add"
          title={t('inspection.addItem.custom', { name: typedName })}
          onPress={() => addItem(typedName)}
        />
      )}
    </>
  );
}
