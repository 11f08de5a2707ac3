import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type Svg from 'react-native-svg';

import type { Bytes } from '@/services/encryption';

import { EXPORT_VIEW_SIZE, type Size } from '../domain/strokes';

export async function exportPng(svg: Svg, size: Size): Promise<Bytes> {
  // iOS draws the view at its own size, times the screen's scale, instead of fitting `size`.
  const options = Platform.OS === 'ios' ? EXPORT_VIEW_SIZE : size;
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve, options));
  return toByteArray(base64.replace(/\s/g, '')) as Bytes;
}
