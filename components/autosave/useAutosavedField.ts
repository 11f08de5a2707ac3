import { useRef, useState } from 'react';

import { useWrite } from '@/hooks';

import { type FieldReference, saveTypedValue } from './saveTypedValue';

type Options<Value> = {
  reference: FieldReference;
  storedValue: Value;
  formatValue: (value: Value) => string;
  /** `initialValue` is the stored value when typing began. */
  parseText: (text: string, initialValue: Value) => { value: Value; error?: string };
};

type Draft<Value> = { text: string; initialValue: Value; error?: string };

/**
 * Returns the props of a `TextField` that saves each keystroke. While it has the focus it shows a
 * local draft, so that a remote change alters neither the text nor the caret.
 */
export function useAutosavedField<Value>({
  reference,
  storedValue,
  formatValue,
  parseText,
}: Options<Value>) {
  const write = useWrite();
  const [draft, setDraft] = useState<Draft<Value> | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const baseValue = useRef<Value | undefined>(undefined);
  const latestValue = useRef(storedValue);
  const isWriteQueued = useRef(false);
  if (draft && !draft.error && !isFocused && !hasUnsavedText) setDraft(null);

  function startDraft(): Draft<Value> {
    baseValue.current = storedValue;
    return { text: formatValue(storedValue), initialValue: storedValue };
  }

  /** Keystrokes that arrive while a write waits for the database join that write. */
  async function saveLatestValue(): Promise<void> {
    if (isWriteQueued.current) return;
    isWriteQueued.current = true;
    const { isSaved } = await write(async (transaction) => {
      isWriteQueued.current = false;
      const value = latestValue.current;
      await saveTypedValue(transaction, reference, value, baseValue.current);
      baseValue.current = value;
    });
    if (!isSaved) {
      isWriteQueued.current = false;
      baseValue.current = undefined;
    } else if (baseValue.current === latestValue.current) {
      setHasUnsavedText(false);
    }
  }

  function changeText(text: string): void {
    const { initialValue } = draft ?? startDraft();
    const { value, error } = parseText(text, initialValue);
    setDraft({ text, initialValue, error });
    setHasUnsavedText(true);
    latestValue.current = value;
    void saveLatestValue();
  }

  const fieldProps = {
    value: draft?.text ?? formatValue(storedValue),
    error: isFocused ? undefined : draft?.error,
    onChangeText: changeText,
    onFocus: () => {
      setIsFocused(true);
      setDraft(draft ?? startDraft());
    },
    onBlur: () => {
      setIsFocused(false);
      if (hasUnsavedText) void saveLatestValue();
    },
  };
  return { fieldProps, isFocused };
}

/** With `isRequired`, blank text saves the value that the field had before. */
export function useAutosavedText(
  reference: FieldReference,
  storedValue: string | null,
  isRequired = false,
) {
  return useAutosavedField<string | null>({
    reference,
    storedValue,
    formatValue: (value) => value ?? '',
    parseText: (text, initialValue) => ({ value: isRequired ? text.trim() || initialValue : text }),
  }).fieldProps;
}
