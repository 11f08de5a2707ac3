import { Screen, ScreenHeader } from '@/components/ui';
import { ImportBanner } from '@/features/importing';
import { StepIndicator, stepsByStatus, useReportHeading } from '@/features/reports';
import { SyncBadge } from '@/features/sync';

import { ContinueButton } from '../step/ContinueButton';
import { FinalisedBanner } from '../step/FinalisedBanner';
import { MoveInPhotoNotice } from './MoveInPhotoNotice';
import { ReportLinks } from './ReportLinks';
import { RoomList } from './RoomList';
import { SectionTiles } from './SectionTiles';
import type { EditorSectionProps } from './types';

export function EditorView(props: EditorSectionProps) {
  const { report, progress, selectedStep, onOpenStep } = props;
  const { title, subtitle } = useReportHeading(report.id);
  // The open pane has its own button, and an empty report offers its sources instead.
  const hasFooter = !selectedStep && (progress.rooms.length > 0 || report.status !== 'draft');
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} trailing={<SyncBadge isCompact />} />}
      footer={hasFooter && <ContinueButton report={report} onOpenStep={onOpenStep} />}
    >
      <StepIndicator currentStep={stepsByStatus[report.status]} />
      {!selectedStep && <FinalisedBanner report={report} />}
      {report.type === 'move_out' && report.status === 'draft' && (
        <MoveInPhotoNotice reportId={report.id} />
      )}
      {report.status === 'draft' && <ImportBanner reportId={report.id} />}
      <SectionTiles {...props} />
      <RoomList {...props} />
      <ReportLinks {...props} />
    </Screen>
  );
}
