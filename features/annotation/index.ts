export { AnnotationLayer } from './components/AnnotationLayer';
export { Annotator } from './components/Annotator';
export { buildAnnotationDrawing } from './domain/geometry';
export type { Annotation } from './domain/types';
