export { ShareCopyButton } from './components/ShareCopyButton';
export { loadDocument } from './data/loadDocument';
export { buildDocumentFileName } from './domain/fileName';
export { type FinalisedDocument, isFinalised } from './domain/renderDocument';
export { getDocumentLabels } from './domain/snapshot';
export { useOfflineLogo } from './hooks/useOfflineLogo';
export { useReportDocument } from './hooks/useReportDocument';
export { signingRoutes } from './routes';
