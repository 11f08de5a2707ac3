import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SearchField, Sheet, type SheetProps } from '@/components/ui';
import { getRoomType, listItemNames } from '@/features/catalog';
import type { RoomOutline } from '@/features/reports';
import { useFirstCall, useLanguage, useSearchResults } from '@/hooks';

import { getTemplateName, useTemplates } from '../hooks/useTemplates';
import { describeTemplate } from './describeTemplate';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & { onPick: (template: RoomOutline) => void };

/** Offers the team's templates, and a room with any name that the user types. */
export function TemplatePickerSheet({ isOpen, onClose, onPick }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet isTall isOpen={isOpen} onClose={onClose} title={t('templates.picker.title')}>
      <TemplateChoices
        onPick={(template) => {
          onClose();
          onPick(template);
        }}
      />
    </Sheet>
  );
}

function TemplateChoices({ onPick }: Pick<Props, 'onPick'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const templates = useSearchResults(useTemplates(), query, getTemplateName);
  const pickTemplate = useFirstCall(onPick);
  const name = query.trim();
  const defaultItems = listItemNames(getRoomType('other').defaultItems, language);
  return (
    <>
      <SearchField label={t('templates.picker.search')} value={query} onChangeText={setQuery} />
      {templates?.map((template) => (
        <ListRow
          key={template.id}
          {...describeTemplate(template)}
          onPress={() => pickTemplate(template)}
        />
      ))}
      {name !== '' && (
        <ListRow
          icon="add"
          title={t('templates.picker.create', { name })}
          onPress={() => pickTemplate({ name, roomType: 'other', defaultItems })}
        />
      )}
    </>
  );
}
