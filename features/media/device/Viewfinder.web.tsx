// In the browser expo-camera records no video and opens the camera at 640 × 480.
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { SHOT_QUALITY } from '../domain/images';
import { MAX_PHOTO_EDGE } from '../domain/limits';
import { drawJpeg } from './drawJpeg';
import type { CameraFile, ViewfinderProps } from './viewfinderTypes';

const RECORDING_SLICE_MS = 1000;
const RECORDING_TYPES = ['video/mp4;codecs=avc1', 'video/webm'];
const idealSizes = {
  photo: { width: MAX_PHOTO_EDGE, height: MAX_PHOTO_EDGE * 0.75 },
  video: { width: 1280, height: 720 },
};

function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function hasTorch(stream: MediaStream): boolean {
  return 'torch' in (stream.getVideoTracks()[0]?.getCapabilities?.() ?? {});
}

function createCameraFile(blob: Blob): CameraFile {
  return { uri: URL.createObjectURL(blob), mimeType: blob.type };
}

function collectRecording(recorder: MediaRecorder, maxByteCount: number): Promise<Blob> {
  const type = recorder.mimeType.split(';')[0];
  const slices: Blob[] = [];
  let byteCount = 0;
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      slices.push(data);
      byteCount += data.size;
      if (byteCount >= maxByteCount) recorder.stop();
    };
    recorder.onstop = () => resolve(new Blob(slices, { type }));
    recorder.start(RECORDING_SLICE_MS);
  });
}

export function Viewfinder({ ref, mode, isTorchOn, hasSound, onReady, onError }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);
  const [stream, setStream] = useState<MediaStream>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', ...idealSizes[mode] },
      audio: hasSound,
    });
    opening.then(setStream, () => reportError());
    return () => void opening.then(stopStream, () => undefined);
  }, [mode, hasSound]);

  useEffect(() => {
    video.current!.srcObject = stream ?? null;
  }, [stream]);

  useEffect(() => {
    if (!stream || !hasTorch(stream)) return;
    const torch = { torch: isTorchOn } as MediaTrackConstraintSet;
    void stream.getVideoTracks()[0]!.applyConstraints({ advanced: [torch] });
  }, [stream, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const frame = video.current!;
      const size = { width: frame.videoWidth, height: frame.videoHeight };
      const { bytes } = drawJpeg(frame, size, SHOT_QUALITY);
      return createCameraFile(new Blob([bytes], { type: 'image/jpeg' }));
    },
    async recordVideo(maxByteCount) {
      const mimeType = RECORDING_TYPES.find((type) => MediaRecorder.isTypeSupported(type));
      recorder.current = new MediaRecorder(stream!, { mimeType });
      return createCameraFile(await collectRecording(recorder.current, maxByteCount));
    },
    stopRecording: () => recorder.current?.stop(),
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onLoadedData={() => onReady({ hasTorch: hasTorch(stream!) })}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
