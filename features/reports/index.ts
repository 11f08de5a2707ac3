export { ReportStatusBadge } from './components/ReportStatusBadge';
export { type ReportStep, StepIndicator } from './components/StepIndicator';
export * from './data/addRooms';
export * from './domain/meters';
export { createUniqueRoomName } from './domain/roomNames';
export { useReportHeading } from './hooks/useReportHeading';
export { ReportRow, reportTypeIcons } from './components/ReportRow';
export { listContactReports, listPropertyReports } from './data/reportSummaries';
export { HomeScreen } from './screens/HomeScreen';
