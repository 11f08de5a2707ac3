import { CommonActions, StackActions } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

import { MissingRecordScreen } from '@/components/ui';
import { useRecord } from '@/hooks';
import { type ScreenProps, useRootNavigation } from '@/services/navigation';

import { StepView } from '../components/step/StepView';
import type { Step, VisitStep } from '../domain/progress';
import { getStepRoute } from './getStepRoute';

function StepScreen({ reportId, step }: { reportId: string; step: VisitStep }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const navigation = useRootNavigation();
  const report = useRecord('report', reportId);
  if (!report) return <MissingRecordScreen record={report} />;

  // The next step replaces this one, so that Back always returns to the editor.
  function openStep(nextStep: Step): void {
    const { name, params } = getStepRoute(reportId, nextStep);
    if (name === 'Review') navigation.popTo(name, params);
    else if (step.type === 'changes') navigation.dispatch(CommonActions.navigate(name, params));
    else navigation.dispatch(StackActions.replace(name, params));
  }

  return <StepView report={report} step={step} variant="screen" onOpenStep={openStep} />;
}

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  const { reportId, roomId, itemId } = route.params;
  return <StepScreen reportId={reportId} step={{ type: 'room', roomId, itemId }} />;
}

export function MetersScreen({ route }: ScreenProps<'Meters'>) {
  const { reportId, meterId } = route.params;
  return <StepScreen reportId={reportId} step={{ type: 'meters', meterId }} />;
}

export function KeysScreen({ route }: ScreenProps<'Keys'>) {
  const { reportId, keyId } = route.params;
  return <StepScreen reportId={reportId} step={{ type: 'keys', keyId }} />;
}

export function RemarksScreen({ route }: ScreenProps<'Remarks'>) {
  return <StepScreen reportId={route.params.reportId} step={{ type: 'remarks' }} />;
}

export function ChangesScreen({ route }: ScreenProps<'Changes'>) {
  return <StepScreen reportId={route.params.reportId} step={{ type: 'changes' }} />;
}
