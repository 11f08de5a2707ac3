import { useState } from 'react';
import type { TextInput } from 'react-native';

/** Returns a function giving the props of a named field, so that Return moves to the next one. */
export function useFieldOrder<const Name extends string>(names: Name[]) {
  const [inputs] = useState(() => new Map<Name, TextInput | null>());
  return (name: Name) => {
    const nextName = names[names.indexOf(name) + 1];
    const ref = (input: TextInput | null) => void inputs.set(name, input);
    if (!nextName) return { name, ref };
    return {
      name,
      ref,
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => inputs.get(nextName)?.focus(),
    } as const;
  };
}
