import { CommonActions } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';

import { MissingRecordScreen, SplitView } from '@/components/ui';
import { useIsWideLayout, useRecord } from '@/hooks';
import type { Report } from '@/services/database';
import { type ScreenProps, useRootNavigation } from '@/services/navigation';

import { EditorView } from '../components/editor/EditorView';
import { StepView } from '../components/step/StepView';
import { findNextStep, type ReportProgress, type Step, type VisitStep } from '../domain/progress';
import { useReportProgress } from '../hooks/useReportProgress';
import { getStepRoute } from './getStepRoute';

export function ReportEditorScreen({ route }: ScreenProps<'ReportEditor'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const report = useRecord('report', route.params.reportId);
  const progress = useReportProgress(route.params.reportId);
  if (report === null) return <MissingRecordScreen record={null} />;
  if (!report || !progress) return <MissingRecordScreen record={undefined} />;
  return <ReportEditor key={report.id} report={report} progress={progress} />;
}

function getDefaultPaneStep(report: Report, progress: ReportProgress): VisitStep {
  const nextStep = findNextStep(report, progress);
  if (nextStep.type !== 'review') return nextStep;
  const [firstRoom] = progress.rooms;
  return firstRoom ? { type: 'room', roomId: firstRoom.id } : { type: 'meters' };
}

function ReportEditor({ report, progress }: { report: Report; progress: ReportProgress }) {
  const navigation = useRootNavigation();
  const isWide = useIsWideLayout();
  const [paneStep, setPaneStep] = useState(() => getDefaultPaneStep(report, progress));
  if (paneStep.type === 'room' && !progress.rooms.some((room) => room.id === paneStep.roomId)) {
    setPaneStep(getDefaultPaneStep(report, progress));
  }

  function openStep(step: Step): void {
    if (step.type !== 'review') setPaneStep(step);
    if (isWide && step.type !== 'review') return;
    const { name, params } = getStepRoute(report.id, step);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <SplitView
      list={
        <EditorView
          report={report}
          progress={progress}
          selectedStep={isWide ? paneStep : undefined}
          onOpenStep={openStep}
        />
      }
      detail={<StepView report={report} step={paneStep} variant="pane" onOpenStep={openStep} />}
    />
  );
}
