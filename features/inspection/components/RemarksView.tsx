import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  ChoiceChips,
  IconTile,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { MediaStrip } from '@/features/media';
import { useLanguage, useWrite } from '@/hooks';
import documentLabels from '@/services/api/generated/documentLabels.json';
import { type Report, reports, updateRecord } from '@/services/database';

import { NotesField } from './NotesField';
import { ContinueButton } from './step/ContinueButton';
import { FinalisedBanner } from './step/FinalisedBanner';
import type { StepViewProps } from './step/types';

const remarksStyle = { minHeight: 160 };

export function RemarksView({ report, variant, onOpenStep }: StepViewProps) {
  const { t } = useTranslation();
  const isReadOnly = report.status !== 'draft';
  return (
    <Screen
      width="form"
      header={<ScreenHeader variant={variant} title={t('inspection.steps.remarks')} />}
      footer={
        <ContinueButton report={report} currentStep={{ type: 'remarks' }} onOpenStep={onOpenStep} />
      }
    >
      <FinalisedBanner report={report} />
      <SmokeDetectorCard report={report} />
      <SectionHeader title={t('inspection.remarks.general')} />
      {isReadOnly ? (
        <Typography selectable>{report.generalRemarks || t('inspection.remarks.none')}</Typography>
      ) : (
        <NotesField
          isLabelHidden
          label={t('inspection.remarks.general')}
          placeholder={t('inspection.remarks.placeholder')}
          reference={{ entity: 'report', id: report.id, field: 'generalRemarks' }}
          storedValue={report.generalRemarks}
          style={remarksStyle}
        />
      )}
      <MediaStrip reportId={report.id} isReadOnly={isReadOnly} />
    </Screen>
  );
}

function SmokeDetectorCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const labels = documentLabels[useLanguage()].smokeDetector;
  const write = useWrite();
  const saveStatus = (smokeDetectorStatus: Report['smokeDetectorStatus']) =>
    write((transaction) => updateRecord(transaction, 'report', report.id, { smokeDetectorStatus }));
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon="radio-outline" />
        <View className="flex-1">
          <Typography variant="cardTitle">{t('inspection.remarks.smokeDetector')}</Typography>
          <Typography variant="metadata">{t('inspection.remarks.smokeDetectorHint')}</Typography>
        </View>
      </View>
      <ChoiceChips
        isLabelHidden
        label={t('inspection.remarks.smokeDetector')}
        options={reports.smokeDetectorStatus.enumValues.map((value) => ({
          value,
          label: labels[value],
        }))}
        value={report.smokeDetectorStatus}
        isDisabled={report.status !== 'draft'}
        onChange={saveStatus}
        onClear={() => saveStatus(null)}
      />
    </Card>
  );
}
