import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { FormButton } from '@/components/form';
import {
  Banner,
  Card,
  confirmAction,
  Icon,
  ListRow,
  Screen,
  ScreenHeader,
  Typography,
} from '@/components/ui';
import { useWorkspace } from '@/context';
import {
  AccountQueryState,
  EmailField,
  emailRule,
  normalizeEmail,
  RequestError,
  RequestForm,
  useAccount,
} from '@/features/auth';
import { useUnsyncedCount } from '@/features/team';
import { useLiveQuery } from '@/hooks';
import type { Schemas } from '@/services/api';
import { useRootNavigation } from '@/services/navigation';

import { deleteAccount } from '../data/deleteAccount';
import { listIssuedDocuments } from '../data/issuedDocuments';

type OutcomeProps = { outcome: 'erased' | 'kept'; lines: (string | false)[] };

function OutcomeCard({ outcome, lines }: OutcomeProps) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <Typography variant="section">{t(`settings.deletion.${outcome}.title`)}</Typography>
      {lines
        .filter((line) => line !== false)
        .map((line) => (
          <View key={line} className="flex-row gap-2">
            {outcome === 'erased' ? (
              <Icon name="close-circle" size={20} color="danger" />
            ) : (
              <Icon name="shield-checkmark" size={20} color="success" />
            )}
            <Typography className="flex-1">{line}</Typography>
          </View>
        ))}
    </Card>
  );
}

function DeletionSummary({ teams }: { teams: Schemas['TeamSummary'][] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { teamId } = useWorkspace();
  const unsyncedCount = useUnsyncedCount() ?? 0;
  const documentCount = useLiveQuery(['issuedDocumentList'], listIssuedDocuments)?.length ?? 0;
  const erasedTeams = teams.filter((team) => team.memberCount === 1);
  return (
    <>
      <OutcomeCard
        outcome="erased"
        lines={[
          t('settings.deletion.erased.account'),
          erasedTeams.length > 0 && t('settings.deletion.erased.team'),
          unsyncedCount > 0 && t('settings.deletion.erased.unsynced', { count: unsyncedCount }),
        ]}
      />
      <OutcomeCard
        outcome="kept"
        lines={[
          t('settings.deletion.kept.documents'),
          erasedTeams.length < teams.length && t('settings.deletion.kept.team'),
        ]}
      />
      {documentCount > 0 && (
        <ListRow
          icon="download-outline"
          title={t('settings.deletion.download', { count: documentCount })}
          subtitle={t('settings.deletion.downloadHint')}
          onPress={() => navigation.navigate('IssuedDocuments')}
        />
      )}
      {erasedTeams.some((team) => team.id !== teamId) && (
        <Banner
          message={t('settings.deletion.otherTeam')}
          action={{ label: t('team.teams.open'), onPress: () => navigation.navigate('Teams') }}
        />
      )}
    </>
  );
}

function OwnershipTransferBanner({ team }: { team: Schemas['TeamSummary'] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOpen = team.id === useWorkspace().teamId;
  return (
    <Banner
      tone="warning"
      icon="key-outline"
      title={t('settings.deletion.handOver.title')}
      message={t('settings.deletion.handOver.message', { name: team.name || t('team.unnamed') })}
      action={{
        label: t(isOpen ? 'settings.deletion.handOver.action' : 'team.teams.open'),
        onPress: () =>
          isOpen ? navigation.popTo('Tabs', { screen: 'Team' }) : navigation.navigate('Teams'),
      }}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const query = useAccount();
  const account = query.data;
  const sharedTeam = account?.teams.find((team) => team.role === 'owner' && team.memberCount > 1);
  const canDelete = account !== undefined && !sharedTeam;
  const validationSchema = object({
    email: emailRule.test(
      'ownAddress',
      'auth.errors.email_mismatch',
      (email) => normalizeEmail(email ?? '') === account?.email,
    ),
  });

  async function confirmDeletion({ email }: { email: string }) {
    const isConfirmed = await confirmAction({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount(userId, email);
  }

  return (
    <RequestForm
      initialValues={{ email: '' }}
      validationSchema={validationSchema}
      onSubmit={confirmDeletion}
    >
      <Screen width="form" header={<ScreenHeader title={t('settings.deletion.title')} />}>
        {sharedTeam && <OwnershipTransferBanner team={sharedTeam} />}
        {account ? <DeletionSummary teams={account.teams} /> : <AccountQueryState query={query} />}
        {canDelete && (
          <>
            <EmailField label={t('settings.deletion.emailLabel')} autoComplete="off" />
            <RequestError />
            <FormButton
              variant="danger"
              icon="trash-outline"
              label={t('settings.deletion.title')}
            />
          </>
        )}
      </Screen>
    </RequestForm>
  );
}
