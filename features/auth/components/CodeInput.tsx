import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { usePalette } from '@/context';

import { CODE_LENGTH, extractCode } from '../domain/validation';

type Props = { value: string; onChange: (code: string) => void };

export function CodeInput({ value, onChange }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const input = useRef<OtpInputRef>(null);

  useEffect(() => input.current?.setValue(value), [value]);

  return (
    <OtpInput
      ref={input}
      numberOfDigits={CODE_LENGTH}
      focusColor={palette.accent}
      hideStick
      textProps={{ maxFontSizeMultiplier: 1.4 }}
      textInputProps={{
        'aria-label': t('auth.code.label'),
        maxLength: undefined,
        onChangeText: (text) => onChange(extractCode(text)),
      }}
      theme={{
        containerStyle: { gap: 6 },
        pinCodeContainerStyle: { flex: 1, height: 54, borderColor: palette.border },
        focusedPinCodeContainerStyle: { borderWidth: 2 },
        pinCodeTextStyle: { color: palette.content, fontSize: 22, fontWeight: '800' },
      }}
    />
  );
}
