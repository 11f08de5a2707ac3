import { type ReactNode, type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { MAX_TEXT_LENGTH } from '@/config/limits';
import { useActiveColorScheme, usePalette } from '@/context';

import { Icon, type IconName } from './Icon';
import { IsInSheetContext } from './Sheet';
import { SheetTextInput } from './SheetTextInput';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

// The container draws the focus ring.
const inputStyle: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  paddingVertical: 12,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
};
const multilineStyle: TextStyle = { minHeight: 88, textAlignVertical: 'top' };

export type TextFieldProps = TextInputProps & {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit or a control at the end of the field. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  suffix,
  className = '',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? (SheetTextInput as unknown as typeof TextInput) : TextInput;
  useAnnouncement(error);
  const idleBorder = isFocused ? 'border-accent' : 'border-border';
  return (
    <View className={`gap-1 ${className}`}>
      {!isLabelHidden && (
        <Typography variant="label" color="secondary">
          {label}
        </Typography>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-input border bg-background px-3 ${error ? 'border-danger' : idleBorder}`}
      >
        {icon && <Icon name={icon} size={20} color="secondary" />}
        <Input
          aria-label={label}
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.secondary}
          keyboardAppearance={useActiveColorScheme()}
          style={[
            inputStyle,
            { color: palette.content },
            inputProps.multiline && multilineStyle,
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {typeof suffix === 'string' ? <Typography color="secondary">{suffix}</Typography> : suffix}
      </View>
      {error ? (
        <Typography role="alert" variant="metadata" color="danger">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? <Typography variant="metadata">{hint}</Typography> : null}
    </View>
  );
}
