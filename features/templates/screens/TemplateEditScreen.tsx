import { Formik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormChoiceField, FormScreen, FormTextField, SAVED_STATUS } from '@/components/form';
import { MissingRecordScreen } from '@/components/ui';
import { catalog } from '@/features/catalog';
import { useLanguage, useRecord, useSaveForm } from '@/hooks';
import type { RoomTemplate } from '@/services/database';
import type { ScreenProps } from '@/services/navigation';

import { TemplateItemsField } from '../components/TemplateItemsField';
import {
  convertToTemplateFields,
  createTemplateFormValues,
  templateSchema,
} from '../domain/templateForm';

export function TemplateEditScreen({ route }: ScreenProps<'TemplateEdit'>) {
  const { t } = useTranslation();
  const { templateId, sourceId } = route.params ?? {};
  const template = useRecord('room_template', templateId ?? sourceId);
  if (!templateId && !sourceId) return <TemplateForm template={{}} />;
  if (!template) return <MissingRecordScreen record={template} />;
  const copy = {
    ...template,
    id: undefined,
    name: t('templates.copyName', { name: template.name }),
  };
  return <TemplateForm template={templateId ? template : copy} />;
}

function TemplateForm({ template }: { template: Partial<RoomTemplate> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveForm = useSaveForm('room_template');
  const [initialValues] = useState(() => createTemplateFormValues(template));
  const roomTypeOptions = catalog.roomTypes.map(({ key, name }) => ({
    value: key,
    label: name[language],
  }));
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={templateSchema}
      onSubmit={async (values, { setStatus }) => {
        const initialFields = convertToTemplateFields(initialValues);
        const fields = convertToTemplateFields(values);
        if (await saveForm({ id: template.id, initialFields, fields })) setStatus(SAVED_STATUS);
      }}
    >
      <FormScreen title={t(template.id ? 'templates.edit' : 'templates.new')}>
        <FormTextField name="name" label={t('templates.name')} />
        <TemplateItemsField />
        <FormChoiceField
          name="roomType"
          label={t('templates.roomType')}
          options={roomTypeOptions}
        />
      </FormScreen>
    </Formik>
  );
}
