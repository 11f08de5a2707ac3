import { sumBy } from 'es-toolkit';

import { getRoomType, surfaceCategories } from '@/features/catalog';
import type { KeyEntry, MeterReading, Report, Room } from '@/services/database';

import { countMeters } from './meters';

export type RoomProgress = Pick<Room, 'id' | 'name' | 'roomType'> & {
  itemCount: number;
  answeredCount: number;
  defectCount: number;
  /** How many of floor, walls and ceiling the room has. */
  surfaceCount: number;
};

export type ReportProgress = {
  rooms: RoomProgress[];
  meters: MeterReading[];
  keys: KeyEntry[];
};

/** An optional id names the record to bring into view. */
export type VisitStep =
  | { type: 'room'; roomId: string; itemId?: string }
  | { type: 'meters'; meterId?: string }
  | { type: 'keys'; keyId?: string }
  | { type: 'remarks' | 'changes' };

export type Step = VisitStep | { type: 'review' };

export function countRemainingItems(room: RoomProgress): number {
  const requiredSurfaceCount = getRoomType(room.roomType).isIndoor ? surfaceCategories.length : 0;
  const absentSurfaceCount = Math.max(0, requiredSurfaceCount - room.surfaceCount);
  return room.itemCount - room.answeredCount + absentSurfaceCount;
}

function getStepKey(step: Step): string {
  return step.type === 'room' ? step.roomId : step.type;
}

/** A `blocking` step prevents finalising; an `advised` one may be left as it is. */
type StepState = 'blocking' | 'advised' | 'finished';

export function countKeys(keys: KeyEntry[]): number {
  return sumBy(keys, (key) => key.count);
}

export function countMoveInKeys(keys: KeyEntry[]): number {
  return sumBy(keys, (key) => key.previousCount ?? 0);
}

function getKeysState(keys: KeyEntry[]): StepState {
  if (keys.some((key) => key.purpose.trim() === '')) return 'blocking';
  return countKeys(keys) === 0 ? 'advised' : 'finished';
}

function listSteps(report: Report, progress: ReportProgress): [VisitStep, StepState][] {
  const { completeCount, total } = countMeters(progress.meters);
  return [
    ...progress.rooms.map((room): [VisitStep, StepState] => [
      { type: 'room', roomId: room.id },
      countRemainingItems(room) > 0 ? 'blocking' : 'finished',
    ]),
    [{ type: 'meters' }, completeCount < total ? 'blocking' : 'finished'],
    [{ type: 'keys' }, getKeysState(progress.keys)],
    [{ type: 'remarks' }, report.smokeDetectorStatus === null ? 'advised' : 'finished'],
  ];
}

/** The first unfinished step after `currentStep`, then a blocking one before it, then Review. */
export function findNextStep(report: Report, progress: ReportProgress, currentStep?: Step): Step {
  const steps = listSteps(report, progress);
  const currentKey = currentStep && getStepKey(currentStep);
  const currentIndex = steps.findIndex(([step]) => getStepKey(step) === currentKey);
  const nextEntry =
    steps.find(([, state], index) => index > currentIndex && state !== 'finished') ??
    steps.find(([, state], index) => index < currentIndex && state === 'blocking');
  return nextEntry?.[0] ?? { type: 'review' };
}
