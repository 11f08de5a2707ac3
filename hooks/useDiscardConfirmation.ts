import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from '@/components/ui/dialog';

/** Asks before the user leaves a screen that holds unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
