import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { closeDialog, useDialogStore } from './dialog';
import { focusOverlay } from './overlayFocus';
import { useOverlay } from './overlays';
import { Typography } from './Typography';

export function DialogHost() {
  const dialog = useDialogStore((state) => state.dialog);
  useOverlay(dialog !== null, closeDialog);
  if (!dialog) return null;
  return (
    <View className="absolute inset-0 bg-scrim">
      <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-16">
        <View
          key={dialog.title}
          ref={focusOverlay}
          role="alertdialog"
          aria-modal
          aria-label={dialog.title}
          className="w-full max-w-[400px] gap-2 rounded-sheet border border-border bg-sheet p-5"
        >
          <Typography variant="screenTitle">{dialog.title}</Typography>
          <Typography color="secondary" className="mb-2">
            {dialog.message}
          </Typography>
          {dialog.choices.map(({ value, label, variant }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => closeDialog(value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
