import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  confirmAction,
  IconButton,
  ListRow,
  type MenuAction,
  MenuSheet,
  Typography,
} from '@/components/ui';
import { useWorkspace } from '@/context';
import { api } from '@/services/api';
import type { Membership } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

import { getMemberName, isInvitationExpired } from '../domain/members';
import { useTeamAction } from '../hooks/useTeam';

export function MemberRow({ member, canManage }: { member: Membership; canManage: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { runTeamAction, isPending } = useTeamAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSelf = member.userId === useWorkspace().userId;
  const isInvited = member.status === 'invited';
  const name = getMemberName(member);
  const standing = isInvited ? (isInvitationExpired(member) ? 'expired' : 'invited') : member.role;

  async function confirmChange(change: 'transfer' | 'remove', request: () => Promise<unknown>) {
    const isConfirmed = await confirmAction({
      title: t(`team.${change}.title`, { name }),
      message: t(`team.${change}.message`),
      confirmLabel: t(`team.${change}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) runTeamAction(request, t(`team.${change}.done`, { name }));
  }

  const invitationActions: MenuAction[] = [
    {
      label: t('team.invite.resend'),
      icon: 'paper-plane-outline',
      onPress: () =>
        runTeamAction(
          () => api.post('/team/invitations', { email: member.email }),
          t('team.invite.sent', { email: member.email }),
        ),
    },
    {
      label: t('team.invite.revoke'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () =>
        runTeamAction(() => api.delete(`/team/invitations/${member.id}`), t('team.invite.revoked')),
    },
  ];
  const memberActions: MenuAction[] = [
    {
      label: t('team.transfer.action'),
      icon: 'key-outline',
      onPress: () =>
        confirmChange('transfer', () => api.put('/team/owner', { membershipId: member.id })),
    },
    {
      label: t('team.remove.action'),
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => confirmChange('remove', () => api.delete(`/team/members/${member.id}`)),
    },
  ];

  return (
    <>
      <ListRow
        icon="mail-outline"
        leading={isInvited ? undefined : <Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          t(`team.standing.${standing}`),
          isSelf ? t('team.you') : member.fullName && member.email,
        )}
        onPress={isSelf ? () => navigation.navigate('Settings') : undefined}
        actions={
          canManage &&
          !isSelf && (
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label={t('team.manage', { name })}
              isDisabled={isPending}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      >
        {isSelf && !member.fullName && (
          <Typography variant="label" color="accent">
            {t('settings.name.add')}
          </Typography>
        )}
      </ListRow>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        actions={isInvited ? invitationActions : memberActions}
      />
    </>
  );
}
