import { parse, useLinkingURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner, Icon, PrimaryGradient, Screen, Typography } from '@/components/ui';

import { SignInFlow } from '../components/SignInFlow';

/** Returns the address in the invitation link that opened the app, or an empty string. */
function useInvitedEmail(): string {
  const url = useLinkingURL();
  const email = url && parse(url).queryParams?.email;
  return typeof email === 'string' ? email : '';
}

export function SignInScreen() {
  const { t } = useTranslation();
  const invitedEmail = useInvitedEmail();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <Screen width="form">
      {!isKeyboardVisible && (
        <View className="gap-3 pb-1 pt-16">
          <View className="mb-3 flex-row items-center gap-3">
            <View className="h-12 w-12 items-center justify-center overflow-hidden rounded-tile bg-primary">
              <PrimaryGradient />
              <Icon name="key" size={24} color="onPrimary" />
            </View>
            <Typography variant="screenTitle">{t('common.appName')}</Typography>
          </View>
          <Typography variant="display">{t('auth.headline')}</Typography>
          <Typography color="secondary">{t('auth.tagline')}</Typography>
          {invitedEmail !== '' && <Banner icon="people-outline" message={t('auth.invited')} />}
        </View>
      )}
      <View className="gap-3 pt-2">
        <SignInFlow key={invitedEmail} initialEmail={invitedEmail} />
      </View>
    </Screen>
  );
}
