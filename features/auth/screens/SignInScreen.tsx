import { parse, useLinkingURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner, Screen } from '@/components/ui';
import { useIsWideLayout } from '@/hooks';

import { Benefits, Headline } from '../components/Introduction';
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

  const isWide = useIsWideLayout();

  return (
    <View className="flex-1 flex-row">
      {isWide && (
        <View className="flex-1 border-r border-border bg-card">
          <ScrollView contentContainerClassName="grow justify-center p-10">
            <View className="w-full max-w-[400px] gap-10 self-center">
              <Headline />
              <Benefits />
            </View>
          </ScrollView>
        </View>
      )}
      <Screen width="form">
        {!isWide && !isKeyboardVisible && (
          <View className="pb-1 pt-10">
            <Headline />
          </View>
        )}
        <View className={`gap-3 pt-2 ${isWide ? 'my-auto px-4' : ''}`}>
          {invitedEmail !== '' && <Banner icon="people-outline" message={t('auth.invited')} />}
          <SignInFlow key={invitedEmail} initialEmail={invitedEmail} />
        </View>
        {!isWide && (
          <View className="mt-auto px-1 pb-2 pt-3">
            <Benefits />
          </View>
        )}
      </Screen>
    </View>
  );
}
