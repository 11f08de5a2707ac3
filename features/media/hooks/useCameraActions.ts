import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import { getCaptureErrorCode, type QueuedCapture } from '../data/CaptureQueue';
import { resolveCaptureRequest } from '../data/captureRequests';
import { showCaptureError } from '../data/mediaServices';
import { convertAsset, pickFromLibrary } from '../device/pickFromLibrary';
import type { ViewfinderHandle } from '../device/viewfinderTypes';
import type { CaptureSource, CaptureTarget } from '../domain/captures';
import { getMaxRecordingByteCount } from '../domain/limits';
import { useMediaServices } from './useMediaServices';

type Options = {
  viewfinder: RefObject<ViewfinderHandle | null>;
  target: CaptureTarget;
  isSingleShot: boolean;
  requestId?: string;
};

function showError(error: unknown): void {
  showCaptureError(getCaptureErrorCode(error));
}

export function useCameraActions({ viewfinder, target, isSingleShot, requestId }: Options) {
  const navigation = useNavigation();
  const { captures } = useMediaServices();
  // The sensor takes one shot at a time. Resizing and encryption happen outside this lock.
  const [captureMutex] = useState(() => new Mutex());
  const singleShot = useRef<QueuedCapture>(null);
  const [activeActionCount, setActiveActionCount] = useState(0);
  const [isLeaving, setIsLeaving] = useState(false);
  const [recordingStartTime, setRecordingStartTime] = useState<number | null>(null);

  usePreventRemove(activeActionCount > 0, async ({ data }) => {
    // A second request would close the previous screen too.
    if (isLeaving) return;
    setIsLeaving(true);
    viewfinder.current?.stopRecording();
    await captureMutex.waitForUnlock();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') viewfinder.current?.stopRecording();
    });
    return () => {
      subscription.remove();
      if (requestId) resolveCaptureRequest(requestId, singleShot.current);
    };
  }, [viewfinder, requestId]);

  useEffect(() => {
    if (activeActionCount > 0 || !singleShot.current) return;
    if (navigation.isFocused()) navigation.goBack();
  }, [activeActionCount, navigation]);

  async function runAction(action: () => Promise<void>) {
    setActiveActionCount((count) => count + 1);
    await captureMutex
      .runExclusive(() => (singleShot.current ? undefined : action()))
      .catch(showError);
    setActiveActionCount((count) => count - 1);
  }

  async function addCapture(source: CaptureSource) {
    const capture = await captures.add(source, target);
    if (isSingleShot) singleShot.current = capture;
  }

  async function takePhoto() {
    await captures.requireFreeSpace();
    playSelectionHaptic();
    const capturedAt = new Date().toISOString();
    const file = await viewfinder.current!.takePhoto();
    await addCapture({ ...file, origin: 'camera', kind: 'photo', capturedAt });
  }

  async function recordVideo() {
    const maxByteCount = getMaxRecordingByteCount(await captures.requireFreeSpace());
    const start = new Date();
    setRecordingStartTime(start.getTime());
    const file = await viewfinder
      .current!.recordVideo(maxByteCount)
      .finally(() => setRecordingStartTime(null));
    const durationSeconds = (Date.now() - start.getTime()) / 1000;
    const capturedAt = start.toISOString();
    await addCapture({ ...file, origin: 'camera', kind: 'video', capturedAt, durationSeconds });
  }

  async function importFromLibrary() {
    // A browser opens its picker only during the tap, and may never report a cancellation.
    const assets = await pickFromLibrary(isSingleShot).catch((error) => void showError(error));
    for (const asset of assets ?? []) {
      void runAction(async () => {
        await captures.requireFreeSpace();
        await addCapture(convertAsset(asset));
      });
    }
  }

  return {
    isBusy: activeActionCount > 0,
    isLeaving,
    recordingStartTime,
    takePhoto: () => runAction(takePhoto),
    startRecording: () => captureMutex.isLocked() || runAction(recordVideo),
    stopRecording: () => viewfinder.current?.stopRecording(),
    importFromLibrary,
  };
}
