import { withTimeout } from 'es-toolkit';

import { fitSize, type VideoPreview } from '../domain/images';
import { MAX_THUMBNAIL_EDGE, VIDEO_LOAD_TIMEOUT_MS } from '../domain/limits';
import { drawJpeg } from './drawJpeg';

// A video that is outside the page has a frame to draw only after a seek.
const POSTER_TIME_SECONDS = 0.05;

function loadPosterFrame(video: HTMLVideoElement, uri: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.onloadeddata = () => (video.currentTime = POSTER_TIME_SECONDS);
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(video.error?.message));
    video.src = uri;
  });
}

export async function readVideoPreview(uri: string): Promise<VideoPreview> {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  try {
    await withTimeout(() => loadPosterFrame(video, uri), VIDEO_LOAD_TIMEOUT_MS);
    const size = { width: video.videoWidth, height: video.videoHeight };
    const poster = drawJpeg(video, fitSize(size, MAX_THUMBNAIL_EDGE));
    return { ...size, poster, durationSeconds: video.duration };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
