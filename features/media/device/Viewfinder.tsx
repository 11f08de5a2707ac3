import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SHOT_QUALITY } from '../domain/images';
import type { ViewfinderProps } from './viewfinderTypes';

const VIDEO_BITS_PER_SECOND = 4_000_000;
const VIDEO_MIME_TYPE = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';

export function Viewfinder({ ref, mode, isTorchOn, hasSound, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));

  // iOS reports readiness once, and not after a change of mode. Remounting the view instead would
  // let Android release the camera that the new view has already opened.
  useEffect(() => {
    if (hasStarted) reportReady();
  }, [hasStarted, mode]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await camera.current!.takePictureAsync({
        quality: SHOT_QUALITY,
        // Android would otherwise decode, rotate and encode the full image before the next shot.
        skipProcessing: Platform.OS === 'android',
      });
      return { uri, mimeType: 'image/jpeg' };
    },
    async recordVideo(maxByteCount) {
      // H.264 plays in every browser, unlike the iPhone's default codec.
      const video = await camera.current!.recordAsync({ maxFileSize: maxByteCount, codec: 'avc1' });
      if (!video) throw new Error('recordAsync returned no file.');
      return { uri: video.uri, mimeType: VIDEO_MIME_TYPE };
    },
    stopRecording: () => camera.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      mode={mode === 'photo' ? 'picture' : 'video'}
      enableTorch={isTorchOn}
      mute={!hasSound}
      animateShutter={false}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => setHasStarted(true)}
      onMountError={onError}
    />
  );
}
