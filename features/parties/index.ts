export { listReportParties, type PartyWithContact } from './data/listReportParties';
