import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Checkbox,
  DateField,
  EmptyState,
  ListRow,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  SectionHeader,
  showUndoToast,
} from '@/components/ui';
import { listReportParties } from '@/features/parties';
import { describeProperty } from '@/features/properties';
import { useReportHeading } from '@/features/reports';
import { useLiveQuery, useWrite } from '@/hooks';
import {
  createRecord,
  deleteRecord,
  type EntityFields,
  type Report,
  type ReportParty,
  restoreRecord,
  type Transaction,
  updateRecord,
} from '@/services/database';
import type { ScreenProps } from '@/services/navigation';

import { ForwardingAddressField } from '../components/ForwardingAddressField';
import { PartyList } from '../components/PartyList';
import { listPartyWithRepresentatives } from '../domain/parties';

export function ReportDetailsScreen({ route, navigation }: ScreenProps<'ReportDetails'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const { report, property, title } = useReportHeading(reportId);
  // A party whose contact is deleted stays listed, so that the user can replace it.
  const parties = useLiveQuery(['editableParties', reportId], async (queries) =>
    (await listReportParties(queries, reportId)).map(({ party }) => party),
  );
  if (!report || !parties) return <MissingRecordScreen record={report ? undefined : report} />;

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('preparation.details.title')} subtitle={title} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {report.status === 'draft' ? (
        <>
          {property && (
            <ListRow
              {...describeProperty(property)}
              onPress={() => navigation.navigate('PropertyEdit', { propertyId: property.id })}
            />
          )}
          <DateFields report={report} />
          <PartyFields report={report} parties={parties} />
        </>
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('preparation.details.lockedTitle')}
          message={t('preparation.details.lockedMessage')}
        />
      )}
    </Screen>
  );
}

/** Moves a timestamp to another day and keeps its time. */
function replaceDate(timestamp: string, date: string): string {
  const dayCount = differenceInCalendarDays(parseISO(date), timestamp);
  return addDays(timestamp, dayCount).toISOString();
}

function DateFields({ report }: { report: Report }) {
  const { t } = useTranslation();
  const write = useWrite();
  const updateReport = (values: Partial<EntityFields<'report'>>) =>
    write((transaction) => updateRecord(transaction, 'report', report.id, values));
  const isMoveOut = report.type === 'move_out';
  return (
    <>
      <DateField
        label={t('preparation.details.date')}
        value={formatISO(report.inspectedAt, { representation: 'date' })}
        onChange={(date) => updateReport({ inspectedAt: replaceDate(report.inspectedAt, date) })}
      />
      {isMoveOut && !report.hasNoMoveInReport && (
        <DateField
          label={t('preparation.details.moveInDate')}
          value={report.moveInReportDate}
          onChange={(moveInReportDate) => updateReport({ moveInReportDate })}
        />
      )}
      {isMoveOut && !report.previousReportId && (
        <Checkbox
          label={t('preparation.details.noMoveInReport')}
          isChecked={report.hasNoMoveInReport}
          onChange={(hasNoMoveInReport) =>
            updateReport({ hasNoMoveInReport, moveInReportDate: null })
          }
        />
      )}
    </>
  );
}

function PartyFields({ report, parties }: { report: Report; parties: ReportParty[] }) {
  const { t } = useTranslation();
  const write = useWrite();
  const leavingTenants = parties.filter(
    ({ role }) => role === 'tenant' && report.type === 'move_out',
  );
  const nextOrder = Math.max(-1, ...parties.map((party) => party.order)) + 1;

  async function removeParty(partyId: string) {
    const ids = listPartyWithRepresentatives(parties, partyId);
    const applyToParties = (operation: typeof deleteRecord) => async (transaction: Transaction) => {
      for (const id of ids) await operation(transaction, 'report_party', id);
    };
    const { isSaved } = await write(applyToParties(deleteRecord));
    if (isSaved)
      showUndoToast(t('preparation.details.partyRemoved'), () =>
        write(applyToParties(restoreRecord)),
      );
  }

  return (
    <>
      <SectionHeader title={t('preparation.parties')} />
      <PartyList
        parties={parties}
        onAdd={(party) =>
          write((transaction) =>
            createRecord(transaction, 'report_party', {
              ...party,
              reportId: report.id,
              order: nextOrder,
            }),
          )
        }
        onRemove={removeParty}
      />
      {leavingTenants.length > 0 && (
        <SectionHeader title={t('preparation.details.forwardingTitle')} />
      )}
      {leavingTenants.map((party) => (
        <ForwardingAddressField key={party.id} party={party} />
      ))}
    </>
  );
}
