export { Fragment as AnalysisProvider } from 'react';
