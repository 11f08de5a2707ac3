import { Text, type TextProps } from 'react-native';

import { type TextColor, textColorClasses } from './tones';

const variantClasses = {
  display: 'text-[32px] leading-[38px] font-extrabold tracking-tight',
  tabTitle: 'text-[26px] leading-[32px] font-extrabold tracking-tight',
  screenTitle: 'text-[20px] leading-[25px] font-extrabold',
  section: 'text-[17px] leading-[22px] font-extrabold',
  cardTitle: 'text-[15px] leading-[20px] font-bold',
  body: 'text-[15px] leading-[21px]',
  label: 'text-[13px] leading-[18px] font-semibold',
  metadata: 'text-[13px] leading-[18px]',
  badge: 'text-[12px] leading-[16px] font-bold',
};

const headingVariants = new Set(['display', 'tabTitle', 'screenTitle', 'section']);

type Variant = keyof typeof variantClasses;

/** Titles grow less than body text, as the systems' own do. */
const maxFontScales: Partial<Record<Variant, number>> = {
  display: 1.3,
  tabTitle: 1.3,
  screenTitle: 1.5,
};

type Props = TextProps & { variant?: Variant; color?: TextColor };

export function Typography({ variant = 'body', color, className = '', ...props }: Props) {
  const colorClass = textColorClasses[color ?? (variant === 'metadata' ? 'secondary' : 'content')];
  return (
    <Text
      role={headingVariants.has(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
      className={`${variantClasses[variant]} ${colorClass} ${className}`}
      {...props}
    />
  );
}
