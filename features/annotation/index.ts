export { buildAnnotationDrawing, type AnnotationDrawing } from './domain/geometry';
export type { Annotation } from './domain/types';
