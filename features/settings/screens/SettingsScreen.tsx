import Constants from 'expo-constants';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  confirmAction,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { SessionExpiredBanner, signOut, useAccount, useAccountAction } from '@/features/auth';
import { useUnsyncedCount } from '@/features/team';
import { useLanguage } from '@/hooks';
import { api } from '@/services/api';
import type { ScreenProps } from '@/services/navigation';

import { PreferenceControls } from '../components/PreferenceControls';
import { ProfileRow } from '../components/ProfileRow';

/** The server writes mail in the account's language, which follows the interface's. */
function useMailLanguage(): void {
  const language = useLanguage();
  const accountLanguage = useAccount().data?.language;
  const { runAction } = useAccountAction();
  useEffect(() => {
    if (!accountLanguage || accountLanguage === language) return;
    // After a failure, the next visit to this screen tries again.
    runAction(() => api.patch('/account', { language }).catch(() => undefined));
  }, [accountLanguage, language, runAction]);
}

function SignOutButton() {
  const { t } = useTranslation();
  const count = useUnsyncedCount();
  const { runAction, isPending } = useAccountAction();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      message: count ? t('settings.signOut.unsynced', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) runAction(signOut);
  }

  return (
    <Button
      variant="outline"
      icon="log-out-outline"
      label={t('settings.signOut.action')}
      isDisabled={count === undefined}
      isLoading={isPending}
      onPress={confirmSignOut}
      className="mt-2"
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  useMailLanguage();
  return (
    <Screen width="form" header={<ScreenHeader title={t('settings.title')} />}>
      <SessionExpiredBanner />
      <ProfileRow />
      <SectionHeader title={t('settings.display')} />
      <PreferenceControls />
      <SectionHeader title={t('settings.account')} />
      <ListRow
        icon="lock-closed-outline"
        title={t('settings.password.title')}
        subtitle={t('settings.password.subtitle')}
        onPress={() => navigation.navigate('Password')}
      />
      <ListRow
        icon="phone-portrait-outline"
        title={t('settings.devices.title')}
        subtitle={t('settings.devices.subtitle')}
        onPress={() => navigation.navigate('Devices')}
      />
      <ListRow
        leading={<IconTile icon="trash-outline" tone="danger" />}
        title={t('settings.deletion.title')}
        subtitle={t('settings.deletion.subtitle')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <SignOutButton />
      <Typography variant="metadata" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Typography>
    </Screen>
  );
}
