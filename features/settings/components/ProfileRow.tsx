import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormButton, FormTextField } from '@/components/form';
import { Avatar, ListRow, Sheet } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/config/limits';
import { RequestError, RequestForm } from '@/features/auth';
import { useSynchronize } from '@/features/sync';
import { usePermissions } from '@/hooks';
import { api } from '@/services/api';
import { useSessionStore } from '@/services/session';

function NameFields() {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();
  return (
    <>
      <FormTextField
        name="fullName"
        label={t('settings.name.label')}
        hint={t('settings.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={submitForm}
      />
      <RequestError />
      <FormButton label={t('common.save')} />
    </>
  );
}

export function ProfileRow() {
  const { t } = useTranslation();
  const synchronize = useSynchronize();
  const email = useSessionStore((state) => state.session?.email ?? '');
  const fullName = usePermissions().membership?.fullName ?? '';
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  async function saveName(values: { fullName: string }) {
    await api.patch('/account', values);
    await synchronize();
    closeSheet();
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={fullName || email} />}
        title={fullName || t('settings.name.add')}
        subtitle={email}
        onPress={() => setIsEditing(true)}
      />
      <Sheet isOpen={isEditing} onClose={closeSheet} title={t('settings.name.title')}>
        <RequestForm initialValues={{ fullName }} onSubmit={saveName}>
          <NameFields />
        </RequestForm>
      </Sheet>
    </>
  );
}
