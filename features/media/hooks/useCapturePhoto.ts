import { useCallback } from 'react';

import { useRootNavigation } from '@/services/navigation';

import { createCaptureRequest } from '../data/captureRequests';
import type { CaptureTarget } from '../domain/captures';

/** Opens the camera for one photo. Resolves to its media id, or null if none was saved. */
export function useCapturePhoto() {
  const navigation = useRootNavigation();
  return useCallback(
    async (target: CaptureTarget): Promise<string | null> => {
      const { requestId, result } = createCaptureRequest();
      navigation.navigate('Camera', { ...target, isSingleShot: true, requestId });
      const capture = await result;
      return capture && (await capture.completion) ? capture.mediaId : null;
    },
    [navigation],
  );
}
