import type { Page } from '@playwright/test';

export type Variant = {
  name: string;
  language: 'fr' | 'en';
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  hasLargeText: boolean;
};

export const defaultVariant: Variant = {
  name: 'fr-light',
  language: 'fr',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  hasLargeText: false,
};

/** The tablet comes last, because crossing its breakpoint remounts the detail pane. */
export const variants: Variant[] = [
  defaultVariant,
  { ...defaultVariant, name: 'fr-dark', colorScheme: 'dark' },
  { ...defaultVariant, name: 'en-dark', colorScheme: 'dark', language: 'en' },
  { ...defaultVariant, name: 'en-light', language: 'en' },
  { ...defaultVariant, name: 'large-text', hasLargeText: true },
  { ...defaultVariant, name: 'narrow', viewport: { width: 320, height: 568 } },
  { ...defaultVariant, name: 'tablet', viewport: { width: 1024, height: 768 } },
];

function scaleClass(className: string, property: string, size: number): string {
  return `[class*="${className}-[${size}px]"] { ${property}: calc(${size}px * var(--scale)) }`;
}

/**
 * A browser has no font scale, so this imitates a phone's 200%. The lower factors mirror the
 * `maxFontSizeMultiplier` of titles, tab labels, the step indicator and avatars.
 */
const largeTextCss = [
  ':root { --scale: 2 }',
  '[class*="text-[20px]"] { --scale: 1.5 }',
  '[class*="text-[26px]"], [class*="text-[32px]"] { --scale: 1.3 }',
  '[role="tab"], [role="img"], [aria-hidden="true"]:not([inert]) { --scale: 1.2 }',
  'input, textarea { font-size: 32px !important }',
  // The reading fields, whose width follows `fontScale`.
  '[style*="min-width: 130px"] { min-width: 260px !important }',
  ...[12, 13, 15, 17, 20, 26, 32].map((size) => scaleClass('text', 'font-size', size)),
  ...[16, 18, 20, 21, 22, 25, 32, 38].map((size) => scaleClass('leading', 'line-height', size)),
].join('\n');

/** Changes the system settings that the app follows, without reloading it. */
export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.evaluate(
    ({ language, css }) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets = [styleSheet];
      if (document.documentElement.lang === language) return;
      Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
      window.dispatchEvent(new Event('languagechange'));
    },
    { language: variant.language, css: variant.hasLargeText ? largeTextCss : '' },
  );
}
