import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, Typography } from '@/components/ui';
import type { ScreenProps } from '@/services/navigation';
import { useSessionStore } from '@/services/session';

import { SignInFlow } from '../components/SignInFlow';

/** Signs the same account in again, above the open workspace. */
export function RenewSessionScreen({ navigation }: ScreenProps<'RenewSession'>) {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.session?.email ?? '');
  return (
    <Screen width="form" header={<ScreenHeader title={t('auth.expired.action')} />}>
      <Typography color="secondary">{t('auth.expired.message')}</Typography>
      <SignInFlow initialEmail={email} isEmailFixed onSignedIn={() => navigation.goBack()} />
    </Screen>
  );
}
