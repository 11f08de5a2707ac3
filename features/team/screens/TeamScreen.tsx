import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  ErrorState,
  IconButton,
  ListRow,
  LoadingState,
  Screen,
  ScreenHeader,
  SectionHeader,
  SplitView,
  Typography,
} from '@/components/ui';
import { SessionExpiredBanner, useAccount } from '@/features/auth';
import { useBalance } from '@/features/issuing';
import { useIsOnline, useSynchronize } from '@/features/sync';
import { useIsWideLayout, usePermissions } from '@/hooks';
import { useRootNavigation } from '@/services/navigation';
import { formatPrice } from '@/utils/format';

import { CompanyCard } from '../components/CompanyCard';
import { InviteSheet } from '../components/InviteSheet';
import { LeaveTeamButton } from '../components/LeaveTeamButton';
import { MemberRow } from '../components/MemberRow';
import { useMembers, useTeam } from '../hooks/useTeam';

function BalanceRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { balance } = useBalance();
  return (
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
  );
}

function TeamSummary() {
  const { t } = useTranslation();
  const team = useTeam();
  const { isOwner } = usePermissions();
  const isOnline = useIsOnline();
  const synchronize = useSynchronize();

  if (team === null && !isOnline) {
    return <ErrorState message={t('team.notDownloaded')} onRetry={synchronize} />;
  }
  if (!team) return <LoadingState />;
  return (
    <>
      <CompanyCard team={team} isOwner={isOwner} />
      <BalanceRow />
    </>
  );
}

function MemberList() {
  const { t } = useTranslation();
  const members = useMembers();
  const { membership, isOwner } = usePermissions();
  const isOnline = useIsOnline();
  const [isInviting, setIsInviting] = useState(false);
  if (!members?.length) return null;

  return (
    <>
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
  const isWide = useIsWideLayout();
  const account = useAccount().data;
  const invitation = account?.invitations[0];
  const openTeamList = () => navigation.navigate('Teams');

  const list = (
    <Screen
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
      <TeamSummary />
      {!isWide && <MemberList />}
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={
        <Screen>
          <View className="gap-3 pt-5">
            <MemberList />
          </View>
        </Screen>
      }
    />
  );
}
