import { useTranslation } from 'react-i18next';

import { Card, ChoiceChips } from '@/components/ui';
import { usePreferences } from '@/services/preferences';

export function PreferenceControls() {
  const { t } = useTranslation();
  const { language, theme } = usePreferences();
  return (
    <Card className="gap-2">
      <ChoiceChips
        label={t('settings.language.label')}
        value={language}
        onChange={(value) => usePreferences.setState({ language: value })}
        options={[
          { value: 'system', label: t('settings.automatic') },
          { value: 'fr', label: t('settings.language.fr') },
          { value: 'en', label: t('settings.language.en') },
        ]}
      />
      <ChoiceChips
        label={t('settings.theme.label')}
        value={theme}
        onChange={(value) => usePreferences.setState({ theme: value })}
        options={[
          { value: 'system', label: t('settings.automatic') },
          { value: 'light', label: t('settings.theme.light'), icon: 'sunny-outline' },
          { value: 'dark', label: t('settings.theme.dark'), icon: 'moon-outline' },
        ]}
      />
    </Card>
  );
}
