import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, showToast, Typography } from '@/components/ui';
import type { ScreenProps } from '@/services/navigation';
import { useSessionStore } from '@/services/session';

import { SignInFlow } from '../components/SignInFlow';

/** Signs the same account in again, above the open workspace, optionally with a new password. */
export function RenewSessionScreen({
  route,
  navigation,
}: ScreenProps<'RenewSession' | 'ResetPassword'>) {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.session?.email ?? '');
  const isReset = route.name === 'ResetPassword';

  function closeScreen() {
    showToast({ message: t('auth.expired.done') });
    navigation.goBack();
  }

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t(isReset ? 'auth.password.label' : 'auth.expired.action')} />}
    >
      {!isReset && <Typography color="secondary">{t('auth.expired.message')}</Typography>}
      <SignInFlow
        initialForm={isReset ? 'reset' : 'email'}
        initialEmail={email}
        isEmailFixed
        onSignedIn={closeScreen}
      />
    </Screen>
  );
}
