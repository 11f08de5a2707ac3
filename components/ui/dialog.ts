import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { i18n } from '@/config/i18n';

import type { ButtonProps } from './Button';

type DialogChoice<Value> = { value: Value; label: string; variant?: ButtonProps['variant'] };
type DialogRequest<Value> = { title: string; message: string; choices: DialogChoice<Value>[] };
type OpenDialog = DialogRequest<unknown> & { resolve: (value: unknown) => void };

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function closeDialog(value: unknown = null): void {
  useDialogStore.getState().dialog?.resolve(value);
  useDialogStore.setState({ dialog: null });
}

/** Resolves with the chosen value, or with `null` when the user dismisses the dialog. */
export function showDialog<const Value>(request: DialogRequest<Value>): Promise<Value | null> {
  closeDialog();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useDialogStore.setState({
      dialog: { ...request, resolve: (value) => resolve(value as Value) },
    });
  });
}

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = i18n.t('common.cancel'),
  isDestructive,
}: Confirmation): Promise<boolean> {
  const isConfirmed = await showDialog({
    title,
    message,
    choices: [
      { value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
      { value: false, label: cancelLabel, variant: 'text' },
    ],
  });
  return isConfirmed ?? false;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.unsaved.title'),
    message: i18n.t('common.unsaved.message'),
    confirmLabel: i18n.t('common.unsaved.discard'),
    cancelLabel: i18n.t('common.unsaved.keep'),
    isDestructive: true,
  });
}
