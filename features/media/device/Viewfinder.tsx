import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SHOT_QUALITY } from '../domain/images';
import type { ViewfinderProps } from './viewfinderTypes';

const VIDEO_BITS_PER_SECOND = 4_000_000;
const VIDEO_MIME_TYPE = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';

export function Viewfinder({ ref, mode, isTorchOn, hasSound, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await camera.current!.takePictureAsync({ quality: SHOT_QUALITY });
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
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={onError}
    />
  );
}
