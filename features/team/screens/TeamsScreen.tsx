import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Banner,
  Button,
  Card,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  Typography,
} from '@/components/ui';
import { useWorkspace } from '@/context';
import { AccountQueryState, openTeam, useAccount, useAccountAction } from '@/features/auth';
import { api, type Schemas } from '@/services/api';
import type { ScreenProps } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

import { useUnsyncedCount } from '../hooks/useTeam';

function InvitationCard({ invitation }: { invitation: Schemas['InvitationSummary'] }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAccountAction();
  const path = `/account/invitations/${invitation.id}`;
  return (
    <Card borderTone="accent" className="gap-2">
      <View className="mb-1 flex-row items-center gap-3">
        <IconTile icon="mail-unread-outline" />
        <View className="flex-1">
          <Typography variant="cardTitle">
            {invitation.teamName || t('team.teams.invitation')}
          </Typography>
          <Typography variant="metadata">
            {t('team.teams.invitedBy', { name: invitation.ownerName })}
          </Typography>
        </View>
      </View>
      <Button
        label={t('team.teams.accept')}
        isLoading={isPending}
        onPress={() => runAction(() => openTeam(`${path}/accept`))}
      />
      <Button
        variant="text"
        label={t('team.teams.decline')}
        isDisabled={isPending}
        onPress={() => runAction(() => api.delete(path))}
      />
    </Card>
  );
}

function TeamRow({ team }: { team: Schemas['TeamSummary'] }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAccountAction();
  const isOpen = team.id === useWorkspace().teamId;
  const fallbackName =
    team.role === 'owner' ? t('team.unnamed') : t('team.teams.teamOf', { name: team.ownerName });
  const switchTeam = () => runAction(() => openTeam('/auth/token', { teamId: team.id }));
  return (
    <ListRow
      icon="briefcase-outline"
      title={team.name || fallbackName}
      subtitle={joinDetails(
        t(`team.standing.${team.role}`),
        t('team.teams.memberCount', { count: team.memberCount }),
      )}
      isSelected={isOpen}
      trailing={
        isOpen ? (
          <Badge tone="accent" icon="checkmark" label={t('team.teams.current')} />
        ) : undefined
      }
      onPress={isOpen || isPending ? undefined : switchTeam}
    />
  );
}

/** Lists the user's teams and invitations. An invitation link opens it with `email`. */
export function TeamsScreen({ route, navigation }: ScreenProps<'Teams'>) {
  const { t } = useTranslation();
  const query = useAccount();
  const count = useUnsyncedCount();
  const account = query.data;
  const invitedEmail = route.params?.email;
  const header = <ScreenHeader title={t('team.teams.title')} />;

  if (!account) {
    return (
      <Screen width="form" header={header}>
        <AccountQueryState query={query} />
      </Screen>
    );
  }

  function renderLinkOutcome({ email, invitations, teams }: Schemas['AccountProfile']) {
    if (invitedEmail !== email) {
      return <Banner tone="warning" message={t('team.teams.otherAddress', { email })} />;
    }
    if (invitations.length > 0) return null;
    return teams.some((team) => team.role === 'member') ? (
      <Banner tone="success" icon="checkmark-circle-outline" message={t('team.teams.joined')} />
    ) : (
      <Banner tone="warning" message={t('auth.errors.invitation_unavailable')} />
    );
  }

  return (
    <Screen
      width="form"
      header={header}
      footer={
        invitedEmail &&
        account.invitations.length === 0 && (
          <Button
            label={t('team.teams.viewReports')}
            trailingIcon="arrow-forward"
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        )
      }
    >
      {invitedEmail ? renderLinkOutcome(account) : null}
      {account.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {account.teams.map((team) => (
        <TeamRow key={team.id} team={team} />
      ))}
      <Typography variant="metadata">{t('team.teams.separateData')}</Typography>
      {count ? (
        <Banner icon="cloud-upload-outline" message={t('team.teams.unsynced', { count })} />
      ) : null}
    </Screen>
  );
}
