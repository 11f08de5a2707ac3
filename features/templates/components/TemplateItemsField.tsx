import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, IconButton, SectionHeader, TextField, Typography } from '@/components/ui';
import { searchCatalogItems } from '@/features/catalog';
import { useLanguage } from '@/hooks';

import { appendItemName, type TemplateFormValues } from '../domain/templateForm';

const SUGGESTION_COUNT = 6;

export function TemplateItemsField() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { values, setValues, setFieldValue, errors, submitCount } =
    useFormikContext<TemplateFormValues>();
  const { defaultItems, newItemName } = values;
  const suggestions = newItemName.trim()
    ? searchCatalogItems(newItemName, language).slice(0, SUGGESTION_COUNT)
    : [];

  const addItem = (name: string) =>
    setValues({ ...values, defaultItems: appendItemName(defaultItems, name), newItemName: '' });
  const removeItem = (index: number) =>
    setFieldValue(
      'defaultItems',
      defaultItems.filter((_, other) => other !== index),
    );
  function moveItemUp(index: number) {
    const names = [...defaultItems];
    names.splice(index - 1, 0, ...names.splice(index, 1));
    return setFieldValue('defaultItems', names);
  }

  return (
    <>
      <SectionHeader title={t('templates.items')} />
      <TextField
        label={t('templates.addItem')}
        value={newItemName}
        onChangeText={(text) => setFieldValue('newItemName', text)}
        error={submitCount > 0 && errors.defaultItems ? t('templates.validation.items') : undefined}
        submitBehavior="submit"
        onSubmitEditing={() => addItem(newItemName)}
        suffix={
          <View className="-mr-3">
            <IconButton
              variant="plain"
              icon="add-circle"
              label={t('common.add')}
              isDisabled={!newItemName.trim()}
              onPress={() => addItem(newItemName)}
            />
          </View>
        }
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map(({ key, name }) => (
            <Chip
              key={key}
              role="button"
              icon="add"
              label={name[language]}
              onPress={() => addItem(name[language])}
            />
          ))}
        </View>
      )}
      {defaultItems.length > 0 && (
        <Card className="py-1 pr-1">
          {defaultItems.map((name, index) => (
            <View
              key={`${index}:${name}`}
              className={`flex-row items-center ${index > 0 ? 'border-t border-border' : ''}`}
            >
              <Typography className="flex-1 py-2">{name}</Typography>
              {index > 0 && (
                <IconButton
                  variant="plain"
                  icon="arrow-up"
                  label={t('templates.moveUp', { name })}
                  onPress={() => moveItemUp(index)}
                />
              )}
              <IconButton
                variant="plain"
                icon="close"
                label={t('templates.removeItem', { name })}
                onPress={() => removeItem(index)}
              />
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
