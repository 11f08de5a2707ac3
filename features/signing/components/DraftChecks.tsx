import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ChoiceChips, Typography } from '@/components/ui';
import type { Language } from '@/config/i18n';
import { PendingAnalysisList } from '@/features/analysis';
import { ImportBanner } from '@/features/importing';
import { useLanguage, useWrite } from '@/hooks';
import { updateRecord } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

import { findFinalisingIssues } from '../domain/finalisingRules';
import { listMissingFields, listWarnings } from '../domain/reviewEntries';
import type { Snapshot } from '../domain/snapshot';
import { ForwardingAddressCard } from './ForwardingAddressCard';
import { ReviewEntryCard } from './ReviewEntryCard';

const languageOptions: { value: Language; label: string }[] = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];

type Props = { snapshot: Snapshot; wasFinaliseBlocked: boolean };

/** Everything that the inspector settles before Finalise. */
export function DraftChecks({ snapshot, wasFinaliseBlocked }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const write = useWrite();
  const { reportId } = snapshot;
  const language = useLanguage();
  const missingFields = listMissingFields(snapshot, language, t);
  const warnings = listWarnings(snapshot, language, t);
  const leavingTenants = snapshot.parties.filter(
    (party) => snapshot.isMoveOut && party.role === 'tenant',
  );
  return (
    <>
      {findFinalisingIssues(snapshot).length === 0 && (
        <Banner tone="success" icon="checkmark-circle" message={t('signing.review.complete')} />
      )}
      <ReviewEntryCard
        tone="danger"
        title={t('signing.review.missingCount', { count: missingFields.length })}
        entries={missingFields}
      />
      {leavingTenants.map((tenant) => (
        <ForwardingAddressCard key={tenant.id} tenant={tenant} isErrorShown={wasFinaliseBlocked} />
      ))}
      <ReviewEntryCard tone="warning" title={t('signing.review.warningTitle')} entries={warnings} />
      <ImportBanner reportId={reportId} />
      <PendingAnalysisList
        reportId={reportId}
        onOpenRoom={(roomId) => navigation.navigate('Room', { reportId, roomId })}
      />
      <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography variant="label" color="secondary">
          {t('signing.review.language')}
        </Typography>
        <ChoiceChips
          isLabelHidden
          label={t('signing.review.language')}
          options={languageOptions}
          value={snapshot.language}
          onChange={(value) =>
            write((transaction) =>
              updateRecord(transaction, 'report', reportId, { language: value }),
            )
          }
        />
      </View>
    </>
  );
}
