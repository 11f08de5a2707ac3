import { useTranslation } from 'react-i18next';

import { Button, confirmAction } from '@/components/ui';
import { useAccountAction } from '@/features/auth';
import { useSynchronize } from '@/features/sync';
import { api } from '@/services/api';

import { useUnsyncedCount } from '../hooks/useTeam';

export function LeaveTeamButton() {
  const { t } = useTranslation();
  const synchronize = useSynchronize();
  const { runAction, isPending } = useAccountAction();
  const count = useUnsyncedCount();

  async function leaveTeam() {
    const isConfirmed = await confirmAction({
      title: t('team.leave.title'),
      message: count ? t('team.leave.unsynced', { count }) : t('team.leave.message'),
      confirmLabel: t('team.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runAction(async () => {
      await api.post('/team/leave');
      // The server refuses this sync, which closes the workspace.
      await synchronize();
    });
  }

  return (
    <Button
      variant="danger"
      isCompact
      icon="exit-outline"
      label={t('team.leave.action')}
      isLoading={isPending}
      onPress={leaveTeam}
      className="mt-2"
    />
  );
}
