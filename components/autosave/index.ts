export * from './AutosavedTextField';
export type { FieldReference } from './saveTypedValue';
export * from './useAutosavedField';
