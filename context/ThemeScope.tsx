import { mapKeys } from 'es-toolkit';
import { vars } from 'nativewind';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { type ColorScheme, type Palette, palettes, toVariableName } from '@/config/theme';

const ColorSchemeContext = createContext<ColorScheme>('light');

const variableStyles = {
  light: vars(mapKeys(palettes.light, (_, token) => toVariableName(token))),
  dark: vars(mapKeys(palettes.dark, (_, token) => toVariableName(token))),
};

/** Sets the colours of everything inside it. The camera and the annotator are always dark. */
export function ThemeScope({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return (
    <ColorSchemeContext value={scheme}>
      <View style={variableStyles[scheme]} className="flex-1 bg-background">
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** For properties that take a colour value instead of a class. */
export function usePalette(): Palette {
  return palettes[useActiveColorScheme()];
}
