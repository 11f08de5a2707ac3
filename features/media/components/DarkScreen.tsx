import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui';
import { ThemeScope } from '@/context';
import { useIsScreenFocused } from '@/hooks';

type Props = { header: ReactNode; footer?: ReactNode; children: ReactNode };

/** The black frame of the camera and the viewer, in both themes. */
export function DarkScreen({ header, footer, children }: Props) {
  const isFocused = useIsScreenFocused();
  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen header={header} footer={footer} isScrollable={false}>
        {children}
      </Screen>
    </ThemeScope>
  );
}
