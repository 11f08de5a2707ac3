import { withTimeout } from 'es-toolkit';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { VideoPreview } from '../domain/images';
import { MAX_THUMBNAIL_EDGE, VIDEO_LOAD_TIMEOUT_MS } from '../domain/limits';
import { renderJpegs } from './renderJpegs';

function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(error?.message));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

export async function readVideoPreview(uri: string): Promise<VideoPreview> {
  const player = createVideoPlayer(null);
  try {
    await withTimeout(() => loadVideo(player, uri), VIDEO_LOAD_TIMEOUT_MS);
    const frame = (await player.generateThumbnailsAsync([0]))[0]!;
    const { width, height } = frame;
    const [poster] = await renderJpegs(frame, [MAX_THUMBNAIL_EDGE]).finally(() => frame.release());
    return { poster: poster!, width, height, durationSeconds: player.duration };
  } finally {
    player.release();
  }
}
