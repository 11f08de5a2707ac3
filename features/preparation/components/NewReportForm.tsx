import { randomUUID } from 'expo-crypto';
import { type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Checkbox,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  TextField,
} from '@/components/ui';
import { reportTypeIcons, VisitNoticesContext } from '@/features/reports';
import { useDiscardConfirmation, useWrite } from '@/hooks';
import { reports } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

import { createReport } from '../data/createReport';
import { listPartyWithRepresentatives } from '../domain/parties';
import { type PlanInputs, useReportPlan } from '../hooks/useReportPlan';
import { PartyList } from './PartyList';
import { SourceChoices } from './SourceChoices';

/** `children` is shown first: the chosen property. */
export function NewReportForm({ children, ...inputs }: PlanInputs & { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const write = useWrite();
  const notices = use(VisitNoticesContext);
  const {
    choices,
    previous,
    canRepresent,
    needsInspectorName,
    hasChanges,
    updateChoices,
    buildPlan,
  } = useReportPlan(inputs);
  const { parties, source } = choices;
  const [isCreating, setIsCreating] = useState(false);
  const [reportId, setReportId] = useState<string>();
  useDiscardConfirmation(hasChanges && !reportId);

  useEffect(() => {
    if (!reportId) return;
    navigation.replace('ReportEditor', { reportId });
    if (source === 'pdf') navigation.navigate('ImportReport', { reportId });
  }, [reportId, source, navigation]);

  async function startVisit() {
    setIsCreating(true);
    const plan = buildPlan();
    const result = await write((transaction) => createReport(transaction, plan));
    if (result.isSaved) setReportId(result.value);
    else setIsCreating(false);
  }

  function removeParty(partyId: string) {
    const removedIds = listPartyWithRepresentatives(parties, partyId);
    updateChoices({ parties: parties.filter(({ id }) => !removedIds.includes(id)) });
  }

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('reports.newReport')} />}
      footer={
        <Button
          label={t(source === 'pdf' ? 'preparation.startImport' : 'preparation.start')}
          trailingIcon="arrow-forward"
          isLoading={isCreating}
          isDisabled={needsInspectorName && choices.inspectorName.trim() === ''}
          onPress={startVisit}
        />
      }
    >
      {children}
      <SegmentedControl
        label={t('preparation.type')}
        options={reports.type.enumValues.map((value) => ({
          value,
          label: t(`reports.type.${value}`),
          icon: reportTypeIcons[value],
        }))}
        value={choices.type}
        onChange={(type) => updateChoices({ type })}
      />
      <SectionHeader title={t('preparation.parties')} />
      <PartyList
        parties={parties}
        onAdd={(party) => updateChoices({ parties: [...parties, { ...party, id: randomUUID() }] })}
        onRemove={removeParty}
      />
      {canRepresent && (
        <Checkbox
          label={t('preparation.representLandlord')}
          isChecked={choices.isInspectorRepresentative}
          onChange={(isInspectorRepresentative) => updateChoices({ isInspectorRepresentative })}
        />
      )}
      {needsInspectorName && (
        <TextField
          label={t('preparation.inspectorName')}
          hint={t('preparation.inspectorNameHint')}
          autoComplete="name"
          autoCapitalize="words"
          value={choices.inspectorName}
          onChangeText={(inspectorName) => updateChoices({ inspectorName })}
        />
      )}
      <SectionHeader title={t('preparation.source.title')} />
      <SourceChoices
        source={source}
        rooms={choices.rooms}
        previous={previous}
        onChange={updateChoices}
      />
      {notices}
    </Screen>
  );
}
