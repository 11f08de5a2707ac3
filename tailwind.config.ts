import path from 'node:path';

import type { Config } from 'tailwindcss';

import { palettes, toVariableName } from './config/theme';

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [
    toVariableName(token).slice('--'.length),
    `var(${toVariableName(token)})`,
  ]),
);

export default {
  content: [
    path.join(__dirname, '{app,components,context,features,services}/**/*.{ts,tsx}'),
    path.join(__dirname, 'dev/*.tsx'),
  ],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no ES typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      borderRadius: { input: '12px', tile: '14px', card: '16px', sheet: '24px' },
      maxWidth: { form: '560px', content: '760px' },
    },
  },
} satisfies Config;
