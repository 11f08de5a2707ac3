import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ErrorState,
  IconButton,
  ListRow,
  LoadingState,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { SessionExpiredBanner, useAccount } from '@/features/auth';
import { useBalance } from '@/features/issuing';
import { useIsOnline, useSynchronize } from '@/features/sync';
import { usePermissions } from '@/hooks';
import { useRootNavigation } from '@/services/navigation';
import { formatPrice } from '@/utils/format';

import { CompanyCard } from '../components/CompanyCard';
import { InviteSheet } from '../components/InviteSheet';
import { LeaveTeamButton } from '../components/LeaveTeamButton';
import { MemberRow } from '../components/MemberRow';
import { useMembers, useTeam } from '../hooks/useTeam';

function TeamContent() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const team = useTeam();
  const members = useMembers();
  const { membership, isOwner } = usePermissions();
  const { balance } = useBalance();
  const isOnline = useIsOnline();
  const synchronize = useSynchronize();
  const [isInviting, setIsInviting] = useState(false);

  if (team === null && !isOnline) {
    return <ErrorState message={t('team.notDownloaded')} onRetry={synchronize} />;
  }
  if (!team || !members) return <LoadingState />;

  return (
    <>
      <CompanyCard team={team} isOwner={isOwner} />
      <ListRow
        icon="wallet-outline"
        title={
          balance
            ? t('team.balance.amount', { amount: formatPrice(balance.balanceCents) })
            : t('team.balance.title')
        }
        subtitle={t('team.balance.subtitle')}
        onPress={() => navigation.navigate('Balance')}
      />
      <SectionHeader
        title={t('team.members')}
        action={
          isOwner
            ? {
                label: t('team.invite.action'),
                icon: 'person-add-outline',
                onPress: () => setIsInviting(true),
              }
            : undefined
        }
      />
      {members.map((member) => (
        <MemberRow key={member.id} member={member} canManage={isOwner} />
      ))}
      <Typography variant="metadata">
        {t(members.length > 1 ? 'team.roles' : 'team.alone')}
      </Typography>
      {isOwner && !isOnline && <Banner icon="cloud-offline-outline" message={t('team.offline')} />}
      {membership?.role === 'member' && <LeaveTeamButton />}
      <InviteSheet isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const account = useAccount().data;
  const invitation = account?.invitations[0];
  const openTeamList = () => navigation.navigate('Teams');

  return (
    <Screen
      width="form"
      header={
        <ScreenHeader
          variant="tab"
          title={t('common.tabs.team')}
          trailing={
            <IconButton
              icon="swap-horizontal"
              label={t('team.teams.open')}
              onPress={openTeamList}
            />
          }
        />
      }
    >
      <SessionExpiredBanner />
      {invitation && (
        <Banner
          icon="mail-unread-outline"
          message={t('team.teams.invitedBy', { name: invitation.ownerName })}
          action={{ label: t('team.teams.viewInvitation'), onPress: openTeamList }}
        />
      )}
      <TeamContent />
    </Screen>
  );
}
