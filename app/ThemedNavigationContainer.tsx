import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverlayProvider } from '@/components/ui';
import { useActiveColorScheme, usePalette } from '@/context';
import type { RouteParameterList } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

type Props = { linking?: LinkingOptions<RouteParameterList>; children: ReactNode };

export function ThemedNavigationContainer({ linking, children }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: useActiveColorScheme() === 'dark',
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.content,
      border: palette.border,
      notification: palette.danger,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => joinDetails(options?.title, t('common.appName')) }}
    >
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}
