export * from './AutosavedTextField';
export * from './useAutosavedField';
