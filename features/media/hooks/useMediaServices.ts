import { useWorkspace } from '@/context';

import type { FileStore } from '../data/FileStore';
import { getMediaServices, type MediaServices } from '../data/mediaServices';

export function useMediaServices(): MediaServices {
  return getMediaServices(useWorkspace());
}

export function useFiles(): FileStore {
  return useMediaServices().files;
}
