import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import type { Media } from '@/services/database';
import { StorageFullError } from '@/services/storage';
import { formatByteCount, joinDetails } from '@/utils/format';

import { useFileUri } from '../hooks/useFileUri';
import { useFiles } from '../hooks/useMediaServices';
import { FileImage } from './FileImage';
import { MediaUnavailable } from './MediaUnavailable';

function Player({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    player.play();
  }, [player]);
  return (
    <VideoView
      player={player}
      contentFit="contain"
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

/** Downloads and decrypts only when asked, and deletes the plaintext copy on unmount. */
export function VideoPlayback({ media }: { media: Media }) {
  const { t } = useTranslation();
  const files = useFiles();
  const poster = useFileUri(media.thumbnailFileId);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ uri?: string; error?: unknown }>({});

  useEffect(() => {
    if (attemptCount === 0) return;
    const opening = files.openPlaintextCopy(media.id);
    opening.then(setResult, (error) => setResult({ error }));
    return () =>
      void opening.then(
        (copy) => copy.release(),
        () => undefined,
      );
  }, [files, media.id, attemptCount]);

  function startPlayback() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  if (result.uri) return <Player uri={result.uri} />;
  if (result.error) {
    const isStorageFull = result.error instanceof StorageFullError;
    return <MediaUnavailable isStorageFull={isStorageFull} onRetry={startPlayback} />;
  }
  return (
    <View className="flex-1 items-center justify-center">
      {poster.uri && <FileImage uri={poster.uri} fit="contain" />}
      <Button
        icon="play"
        label={joinDetails(t('media.viewer.play'), formatByteCount(media.byteCount))}
        isLoading={attemptCount > 0}
        onPress={startPlayback}
      />
    </View>
  );
}
