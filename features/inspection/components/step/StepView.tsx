import type { VisitStep } from '../../domain/progress';
import { ChangesView } from '../changes/ChangesView';
import { KeysView } from '../keys/KeysView';
import { MetersView } from '../meters/MetersView';
import { RemarksView } from '../RemarksView';
import { RoomView } from '../room/RoomView';
import type { StepViewProps } from './types';

type Props = StepViewProps & { step: VisitStep };

export function StepView({ step, ...props }: Props) {
  switch (step.type) {
    case 'room':
      return <RoomView key={step.roomId} {...props} roomId={step.roomId} itemId={step.itemId} />;
    case 'meters':
      return <MetersView {...props} meterId={step.meterId} />;
    case 'keys':
      return <KeysView {...props} keyId={step.keyId} />;
    case 'remarks':
      return <RemarksView {...props} />;
    case 'changes':
      return <ChangesView {...props} />;
  }
}
