import type { Ref } from 'react';

export type CameraMode = 'photo' | 'video';
export type CameraFile = { uri: string; mimeType: string };

export type ViewfinderHandle = {
  takePhoto(): Promise<CameraFile>;
  /** Resolves after `stopRecording`, or when the file reaches `maxByteCount`. */
  recordVideo(maxByteCount: number): Promise<CameraFile>;
  stopRecording(): void;
};

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  mode: CameraMode;
  isTorchOn: boolean;
  hasSound: boolean;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  onError: () => void;
};
