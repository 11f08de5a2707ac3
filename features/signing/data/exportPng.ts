import { toByteArray } from 'base64-js';
import type Svg from 'react-native-svg';

import type { Bytes } from '@/services/encryption';

import type { Size } from '../domain/strokes';

export async function exportPng(svg: Svg, size: Size): Promise<Bytes> {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve, size));
  return toByteArray(base64.replace(/\s/g, '')) as Bytes;
}
