import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';
import { useSessionStore } from '@/services/session';

/** Renders nothing while the session is valid. */
export function SessionExpiredBanner() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (useSessionStore((state) => state.access) !== 'expired') return null;
  return (
    <Banner
      tone="warning"
      icon="key-outline"
      title={t('auth.expired.title')}
      message={t('auth.expired.message')}
      action={{
        label: t('auth.expired.action'),
        onPress: () => navigation.navigate('RenewSession'),
      }}
    />
  );
}
