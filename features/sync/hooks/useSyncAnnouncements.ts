import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { showToast } from '@/components/ui';
import { useIsScreenFocused } from '@/hooks';
import { useRootNavigation } from '@/services/navigation';

import { getConflictId } from '../domain/conflictKind';
import { useConflicts, useRejectedOps } from './useSyncSummary';

const announcedKeys = new Set<string>();

/** Returns whether any of `keys` is new since the app started. */
function markAnnounced(keys: string[]): boolean {
  const previousSize = announcedKeys.size;
  for (const key of keys) announcedKeys.add(key);
  return announcedKeys.size > previousSize;
}

/**
 * Opens the resolver for a new conflict when the user is idle on a tab. Inside a report it only
 * shows a toast, and screens without the badge, such as signing, are never disturbed.
 */
export function useSyncAnnouncements(): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isFocused = useIsScreenFocused();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const conflicts = useConflicts();
  const rejections = useRejectedOps();

  useEffect(() => {
    const keys = conflicts?.map(
      (conflict) => `${getConflictId(conflict)}=${JSON.stringify(conflict.remoteValue)}`,
    );
    if (!isFocused || !markAnnounced(keys ?? [])) return;
    const openResolver = () => navigation.navigate('ConflictResolver');
    if (isInTab && !isTyping()) return openResolver();
    showToast({
      message: t('sync.toast.conflict'),
      action: { label: t('sync.toast.view'), onPress: openResolver },
    });
  }, [conflicts, isFocused, isInTab, navigation, t]);

  useEffect(() => {
    if (!isFocused || !markAnnounced(rejections?.map(({ id }) => id) ?? [])) return;
    const action = {
      label: t('sync.toast.view'),
      onPress: () => navigation.navigate('SyncDetail'),
    };
    showToast({ message: t('sync.toast.rejected'), tone: 'danger', action });
  }, [rejections, isFocused, navigation, t]);
}

function isTyping(): boolean {
  // react-native-web implements only the older method.
  const { State } = TextInput;
  return Boolean(
    State.currentlyFocusedInput ? State.currentlyFocusedInput() : State.currentlyFocusedField(),
  );
}
