export { Screen as HomeScreen } from '@/components/ui';
export { ReportStatusBadge } from './components/ReportStatusBadge';
export { type ReportStep, StepIndicator } from './components/StepIndicator';
export * from './data/addRooms';
export * from './domain/meters';
export { createUniqueRoomName } from './domain/roomNames';
export { useReportHeading } from './hooks/useReportHeading';
