import type { RouteDefinition } from '@/services/navigation';

import type { CaptureTarget } from './domain/captures';
import { AnnotatorScreen } from './screens/AnnotatorScreen';
import { CameraScreen } from './screens/CameraScreen';
import { GalleryScreen } from './screens/GalleryScreen';
import { MediaViewerScreen } from './screens/MediaViewerScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    Camera: CaptureTarget & {
      /** Move-in photos to show through the viewfinder. */
      overlayMediaIds?: string[];
      /** Closes after one photo. A meter always does. */
      isSingleShot?: boolean;
      /** Set by `useCapturePhoto`. */
      requestId?: string;
    };
    Gallery: Omit<CaptureTarget, 'meterId'>;
    MediaViewer: { mediaIds: string[]; initialMediaId?: string };
    Annotator: { mediaId: string };
  }
}

// These screens use horizontal drags themselves.
const noSwipeBackOptions = { gestureEnabled: false };

export const mediaRoutes: RouteDefinition[] = [
  { name: 'Camera', getComponent: () => CameraScreen, path: 'reports/:reportId/camera' },
  { name: 'Gallery', getComponent: () => GalleryScreen, path: 'reports/:reportId/gallery' },
  {
    name: 'MediaViewer',
    getComponent: () => MediaViewerScreen,
    path: 'media',
    options: noSwipeBackOptions,
  },
  {
    name: 'Annotator',
    getComponent: () => AnnotatorScreen,
    path: 'media/:mediaId/annotate',
    options: noSwipeBackOptions,
  },
];
