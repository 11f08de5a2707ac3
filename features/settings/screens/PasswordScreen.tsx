import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormButton, useFieldOrder } from '@/components/form';
import { Button, Screen, ScreenHeader, showToast, Typography } from '@/components/ui';
import {
  AccountQueryState,
  newPasswordRule,
  PasswordField,
  passwordRule,
  RequestError,
  RequestForm,
  useAccount,
} from '@/features/auth';
import { api, type Schemas } from '@/services/api';
import type { ScreenProps } from '@/services/navigation';

const creationSchema = object({ newPassword: newPasswordRule });
const changeSchema = creationSchema.shape({ currentPassword: passwordRule });

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const { t } = useTranslation();
  const query = useAccount();
  const getFieldProps = useFieldOrder(['currentPassword', 'newPassword']);
  const currentPasswordField = getFieldProps('currentPassword');
  const newPasswordField = getFieldProps('newPassword');
  const hasPassword = query.data?.hasPassword;

  async function savePassword(values: Schemas['PasswordUpdate']) {
    await api.put('/account/password', values);
    showToast({ message: t('settings.password.saved') });
    navigation.goBack();
  }

  return (
    <RequestForm
      initialValues={{ currentPassword: '', newPassword: '' }}
      validationSchema={hasPassword ? changeSchema : creationSchema}
      onSubmit={savePassword}
    >
      <Screen
        width="form"
        header={<ScreenHeader title={t('settings.password.title')} />}
        footer={query.data && <FormButton label={t('common.save')} />}
      >
        {query.data ? (
          <>
            <Typography color="secondary">
              {t(hasPassword ? 'settings.password.change' : 'settings.password.create')}
            </Typography>
            {hasPassword && (
              <PasswordField {...currentPasswordField} label={t('settings.password.current')} />
            )}
            <PasswordField {...newPasswordField} isNew />
            <RequestError />
            {hasPassword && (
              <Button
                variant="text"
                label={t('auth.forms.reset.link')}
                onPress={() => navigation.replace('ResetPassword')}
              />
            )}
          </>
        ) : (
          <AccountQueryState query={query} />
        )}
      </Screen>
    </RequestForm>
  );
}
