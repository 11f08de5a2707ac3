export * from './FormButton';
export * from './FormCheckbox';
export * from './FormChoiceField';
export * from './FormTextField';
export * from './useFieldOrder';
export * from './FormScreen';
export * from './FormSheet';
