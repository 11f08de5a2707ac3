import type { IconName, Tone } from '@/components/ui';

import type { BadgeState } from '../domain/badgeState';

/** Working offline is normal, so it has a neutral tone. */
export const badgeStyles: Record<BadgeState['name'], { tone: Tone; icon: IconName }> = {
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  connecting: { tone: 'neutral', icon: 'sync-outline' },
  downloading: { tone: 'accent', icon: 'cloud-download-outline' },
  pending: { tone: 'accent', icon: 'cloud-upload-outline' },
  offline: { tone: 'neutral', icon: 'cloud-offline-outline' },
  offlinePending: { tone: 'neutral', icon: 'cloud-offline-outline' },
  paused: { tone: 'warning', icon: 'pause-circle-outline' },
  conflicts: { tone: 'warning', icon: 'git-compare-outline' },
  failures: { tone: 'danger', icon: 'alert-circle-outline' },
};
