import { identity } from 'es-toolkit';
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
  const baseValue = useRef<Value | undefined>(undefined);
  const hasUnsavedText = useRef(false);

  function startDraft(): Draft<Value> {
    baseValue.current = storedValue;
    return { text: formatValue(storedValue), initialValue: storedValue };
  }

  async function saveText(text: string): Promise<void> {
    const { initialValue } = draft ?? startDraft();
    const { value, error } = parseText(text, initialValue);
    setDraft({ text, initialValue, error });
    const { isSaved } = await write(async (transaction) => {
      await saveTypedValue(transaction, reference, value, baseValue.current);
      baseValue.current = value;
    });
    hasUnsavedText.current = !isSaved;
    if (!isSaved) baseValue.current = undefined;
    else if (!isFocused && !error) setDraft(null);
  }

  const fieldProps = {
    value: draft?.text ?? formatValue(storedValue),
    error: isFocused ? undefined : draft?.error,
    onChangeText: (text: string) => void saveText(text),
    onFocus: () => {
      setIsFocused(true);
      setDraft(draft ?? startDraft());
    },
    onBlur: () => {
      setIsFocused(false);
      if (draft && hasUnsavedText.current) void saveText(draft.text);
      else if (!draft?.error) setDraft(null);
    },
  };
  return { fieldProps, isFocused };
}

/** With `isRequired`, blank text saves the value that the field had before. */
export function useAutosavedText(
  reference: FieldReference,
  storedValue: string,
  isRequired = false,
) {
  return useAutosavedField<string>({
    reference,
    storedValue,
    formatValue: identity,
    parseText: (text, initialValue) => ({ value: isRequired ? text.trim() || initialValue : text }),
  }).fieldProps;
}
