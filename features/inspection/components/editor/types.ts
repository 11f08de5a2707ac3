import type { Report } from '@/services/database';

import type { ReportProgress, Step, VisitStep } from '../../domain/progress';

export type EditorSectionProps = {
  report: Report;
  progress: ReportProgress;
  /** The step that is open beside the editor, on a wide layout. */
  selectedStep?: VisitStep;
  onOpenStep: (step: Step) => void;
};
