import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useWorkspace } from '@/context';
import { openTeam, signOut, useAccountAction } from '@/features/auth';

import { eraseWorkspace } from '../data/localData';
import { useUnsyncedCount } from '../hooks/useTeam';

export function MembershipEndedScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { runAction, isPending } = useAccountAction();
  const count = useUnsyncedCount();

  /** Unsynced work exists nowhere else, so it stays in case the user is invited again. */
  async function eraseIfSynced() {
    if (count === 0) await eraseWorkspace(workspace);
  }

  async function openAnotherTeam() {
    const { teamId } = await openTeam('/auth/token', {});
    if (teamId !== workspace.teamId) await eraseIfSynced();
  }

  return (
    <Screen width="form">
      <EmptyState
        icon="people-outline"
        title={t('team.ended.title')}
        message={count ? t('team.ended.unsynced', { count }) : t('team.ended.message')}
        action={{
          label: t('common.continue'),
          trailingIcon: 'arrow-forward',
          isLoading: isPending,
          onPress: () => runAction(openAnotherTeam),
        }}
      >
        <Button
          variant="text"
          label={t('settings.signOut.action')}
          isDisabled={isPending}
          onPress={() => runAction(() => signOut().then(eraseIfSynced))}
        />
      </EmptyState>
    </Screen>
  );
}
