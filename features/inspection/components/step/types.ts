import type { Report } from '@/services/database';

import type { Step } from '../../domain/progress';

/** A step of the visit fills a screen, or the pane beside the editor on a wide layout. */
export type StepViewProps = {
  report: Report;
  variant: 'screen' | 'pane';
  onOpenStep: (step: Step) => void;
};
