import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListRow,
  LoadingState,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { useLanguage, useLiveQuery } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

import { RejectionCard } from '../components/RejectionCard';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { listConflictSummaries, listRejections, listPendingEdits } from '../data/detailQueries';
import { useSynchronize, useUnsyncedEditCount } from '../hooks/useSync';
import { UploadStatusContext, useSyncSummary } from '../hooks/useSyncSummary';

export function SyncDetailScreen({ navigation }: ScreenProps<'SyncDetail'>) {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const uploads = use(UploadStatusContext);
  const editCount = useUnsyncedEditCount() ?? 0;
  const synchronize = useSynchronize();
  const [isRetrying, setIsRetrying] = useState(false);
  const lists = useLiveQuery(['syncDetail', useLanguage()], async (queries) => ({
    conflicts: await listConflictSummaries(queries),
    rejections: await listRejections(queries),
    edits: await listPendingEdits(queries),
  }));

  const header = <ScreenHeader title={t('sync.detail.title')} />;
  if (!summary || !lists) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }

  async function synchronizeNow() {
    setIsRetrying(true);
    await synchronize();
    setIsRetrying(false);
  }

  const { conflicts, rejections, edits } = lists;
  const footer =
    summary.failure === 'unauthorized' ? (
      <Button
        label={t('sync.detail.signIn')}
        icon="log-in-outline"
        onPress={() => navigation.navigate('RenewSession')}
      />
    ) : (
      <Button
        label={t(summary.failure ? 'common.retry' : 'sync.detail.syncNow')}
        icon="sync"
        isLoading={isRetrying}
        onPress={synchronizeNow}
      />
    );

  return (
    <Screen width="form" header={header} footer={footer}>
      <SyncStatusCard summary={summary} />

      {conflicts.length > 0 && <SectionHeader title={t('sync.detail.conflicts')} />}
      {conflicts.map(({ id, icon, title, subtitle, topic }) => (
        <ListRow
          key={id}
          icon={icon}
          title={title}
          subtitle={joinDetails(topic, subtitle)}
          onPress={() => navigation.navigate('ConflictResolver', { conflictId: id })}
        />
      ))}

      {rejections.length > 0 && <SectionHeader title={t('sync.detail.rejections')} />}
      {rejections.map((rejection) => (
        <RejectionCard key={rejection.id} {...rejection} />
      ))}

      {uploads.uploadList}

      {edits.length > 0 && <SectionHeader title={t('sync.detail.edits')} />}
      {edits.map(({ id, icon, title, subtitle, action }) => (
        <ListRow key={id} icon={icon} title={title} subtitle={joinDetails(action, subtitle)} />
      ))}
      {editCount > edits.length && (
        <Typography variant="metadata" className="text-center">
          {t('sync.detail.moreEdits', { count: editCount - edits.length })}
        </Typography>
      )}
    </Screen>
  );
}
