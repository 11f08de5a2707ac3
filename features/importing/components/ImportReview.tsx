import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  confirmAction,
  DateField,
  IconButton,
  Screen,
  ScreenHeader,
  showToast,
} from '@/components/ui';
import { useLiveQuery, useWrite } from '@/hooks';
import type { Report } from '@/services/database';
import type { ImportProposal, ReportImport } from '@/services/database/schema/importing';
import { playSuccessHaptic } from '@/services/haptics';
import { useRootNavigation } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

import { acceptImport, selectExistingRooms } from '../data/acceptImport';
import { deleteImport, updateImport } from '../data/imports';
import { matchRooms } from '../domain/matching';
import { countItems, getIncludedPart } from '../domain/proposal';
import { ProposalList } from './ProposalList';
import { ProposalSheet } from './ProposalSheet';

type Props = { report: Report; reportImport: ReportImport; initialProposal: ImportProposal };

export function ImportReview({ report, reportImport, initialProposal }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const write = useWrite();
  const [proposal, setProposal] = useState(initialProposal);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [isAccepting, setIsAccepting] = useState(false);
  const existingRooms = useLiveQuery(['importExistingRooms', report.id], (queries) =>
    selectExistingRooms(queries, report.id),
  );
  const included = getIncludedPart(proposal);
  const itemCount = countItems(included);
  const isEmpty = itemCount + included.meters.length + included.keys.length === 0;
  const isMoveOut = report.type === 'move_out';

  /** Each change is stored, so that the review survives leaving the screen. */
  function changeProposal(newProposal: ImportProposal) {
    setProposal(newProposal);
    void write((transaction) =>
      updateImport(transaction, reportImport.id, { proposal: newProposal }),
    );
  }

  async function acceptProposal() {
    setIsAccepting(true);
    const result = await write((transaction) => acceptImport(transaction, report.id, proposal));
    if (!result.isSaved || !result.value) return setIsAccepting(false);
    playSuccessHaptic();
    showToast({ message: t('importing.review.accepted', { count: itemCount }) });
    navigation.popTo('ReportEditor', { reportId: report.id });
  }

  async function discardProposal() {
    const isConfirmed = await confirmAction({
      title: t('importing.discard.title'),
      message: t('importing.discard.message'),
      confirmLabel: t('importing.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await write((transaction) => deleteImport(transaction, report.id));
  }

  const summary = (
    <View className="gap-3">
      <Banner
        icon={proposal.isExact ? 'shield-checkmark-outline' : 'sparkles-outline'}
        tone={proposal.isExact ? 'success' : 'accent'}
        title={joinDetails(
          t('reports.roomCount', { count: proposal.rooms.length }),
          t('reports.itemCount', { count: countItems(proposal) }),
        )}
        message={[
          t(proposal.isExact ? 'importing.review.exact' : 'importing.review.interpreted'),
          t(`importing.review.effect.${report.type}`),
        ].join(' ')}
      />
      {isMoveOut && !report.moveInReportDate && (
        <DateField
          label={t('importing.review.moveInDate')}
          value={proposal.inspectionDate}
          onChange={(inspectionDate) => changeProposal({ ...proposal, inspectionDate })}
        />
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('importing.review.title')}
          subtitle={reportImport.fileName}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('importing.discard.label')}
              onPress={discardProposal}
            />
          }
        />
      }
      footer={
        <Button
          icon="checkmark-done"
          label={t('importing.review.accept', { count: itemCount })}
          isDisabled={isEmpty}
          isLoading={isAccepting}
          onPress={acceptProposal}
        />
      }
    >
      <ProposalList
        proposal={proposal}
        matches={matchRooms(proposal.rooms, existingRooms ?? [])}
        isMoveOut={isMoveOut}
        header={summary}
        onChange={changeProposal}
        onEdit={setEditedId}
      />
      {editedId && (
        <ProposalSheet
          proposal={proposal}
          editedId={editedId}
          onChange={changeProposal}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}
