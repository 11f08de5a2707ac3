import type { components } from '@/services/api/generated/schema';

export type Annotation = components['schemas']['Annotation'];
export type AnnotationShape = Annotation['shape'];

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = Point & Size;
