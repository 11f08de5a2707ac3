import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui';
import { ThemeScope } from '@/context';
import { useIsLandscape, useIsScreenFocused } from '@/hooks';

type Props = { header: ReactNode; footer?: ReactNode; children: ReactNode };

/** The black frame of the camera and the viewer, in both themes. */
export function DarkScreen({ header, footer, children }: Props) {
  const isFocused = useIsScreenFocused();
  const width = useIsLandscape() ? 'full' : 'content';
  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen
        header={header}
        footer={footer && <View className="w-full max-w-form self-center">{footer}</View>}
        width={width}
        isScrollable={false}
      >
        {children}
      </Screen>
    </ThemeScope>
  );
}
