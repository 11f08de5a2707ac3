import { noop } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, hideToast } from '@/components/ui';
import type { Report } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

import { findNextStep, type Step } from '../../domain/progress';
import { useReportProgress } from '../../hooks/useReportProgress';

const MAX_NAME_LENGTH = 24;

type Props = {
  report: Report;
  currentStep?: Step;
  onOpenStep: (step: Step) => void;
  variant?: ButtonProps['variant'];
};

/** Leads to the next unfinished step: of the visit for a draft, then signing and issuing. */
export function ContinueButton({ report, currentStep, onOpenStep, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const progress = useReportProgress(report.id);

  if (report.status !== 'draft') {
    const routeName = report.status === 'ready' ? 'Sign' : 'Issue';
    return (
      <Button
        label={t(`inspection.finalised.${report.status}.action`)}
        trailingIcon="arrow-forward"
        onPress={() => navigation.navigate(routeName, { reportId: report.id }, { pop: true })}
      />
    );
  }
  if (!progress) return <Button isLoading label={t('common.continue')} onPress={noop} />;

  const step = findNextStep(report, progress, currentStep);
  const name =
    step.type === 'room'
      ? progress.rooms.find((room) => room.id === step.roomId)?.name
      : t(`inspection.steps.${step.type}`);
  return (
    <Button
      variant={variant}
      label={t('inspection.continueTo', {
        name: truncate(name, { length: MAX_NAME_LENGTH, omission: '…' }),
      })}
      trailingIcon="arrow-forward"
      onPress={() => {
        // An Undo that outlived the visit could edit a finalised report.
        if (step.type !== 'room') hideToast();
        onOpenStep(step);
      }}
    />
  );
}
