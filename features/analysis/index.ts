export { AnalysisBanner } from './components/AnalysisBanner';
export { AnalysisButtons } from './components/AnalysisButtons';
export { AnalysisProvider } from './components/AnalysisProvider';
export { DictateTextButton } from './components/DictateTextButton';
export { PendingAnalysisList } from './components/PendingAnalysisList';
export { usePendingAnalyses } from './hooks/usePendingAnalyses';
export { useRequestQueue } from './hooks/useRequestQueue';
export type { RequestSource } from './data/RequestQueue';
