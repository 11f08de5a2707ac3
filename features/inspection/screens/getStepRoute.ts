import type { Step } from '../domain/progress';

const routeNames = {
  room: 'Room',
  meters: 'Meters',
  keys: 'Keys',
  remarks: 'Remarks',
  changes: 'Changes',
  review: 'Review',
} as const;

export function getStepRoute(reportId: string, { type, ...stepParams }: Step) {
  return { name: routeNames[type], params: { reportId, ...stepParams } };
}
