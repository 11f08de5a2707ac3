import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentProps, useState } from 'react';

/**
 * Lets a sheet follow the keyboard. The sheet's portal delivers `value` one render late, and the
 * native field would revert to it meanwhile, so the typed text is shown until `value` changes.
 */
export function SheetTextInput({
  value,
  onChangeText,
  ...props
}: ComponentProps<typeof BottomSheetTextInput>) {
  const [typed, setTyped] = useState<{ text: string; previousValue?: string } | null>(null);
  if (typed && typed.previousValue !== value) setTyped(null);
  return (
    <BottomSheetTextInput
      {...props}
      value={value === undefined ? undefined : (typed?.text ?? value)}
      onChangeText={(text) => {
        setTyped({ text, previousValue: value });
        onChangeText?.(text);
      }}
    />
  );
}
