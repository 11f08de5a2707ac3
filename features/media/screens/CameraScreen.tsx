import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { IconButton, ScreenHeader } from '@/components/ui';
import { animationDurations } from '@/config/theme';
import { useIsLandscape, useIsScreenFocused } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';

import { CameraControls } from '../components/CameraControls';
import { CameraUnavailable } from '../components/CameraUnavailable';
import { DarkScreen } from '../components/DarkScreen';
import { LatestCapture } from '../components/LatestCapture';
import { MoveInOverlay } from '../components/MoveInOverlay';
import { RecordingTimer } from '../components/RecordingTimer';
import { ShutterButton } from '../components/ShutterButton';
import { ViewfinderFrame } from '../components/ViewfinderFrame';
import { Viewfinder } from '../device/Viewfinder';
import type { CameraMode, ViewfinderHandle } from '../device/viewfinderTypes';
import { parseIdList } from '../domain/routeParameters';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useCameraActions } from '../hooks/useCameraActions';
import { useCameraMode } from '../hooks/useCameraMode';
import { useTargetName } from '../hooks/useTargetName';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>) {
  const { t } = useTranslation();
  const { overlayMediaIds, requestId, isSingleShot: isOneRequested, ...target } = route.params;
  const isSingleShot = Boolean(isOneRequested || target.meterId);
  const targetName = useTargetName(target);
  const isFocused = useIsScreenFocused();
  const isLandscape = useIsLandscape();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const { access, requestPermission } = useCameraAccess();
  const { mode, hasSound, selectMode } = useCameraMode();
  const actions = useCameraActions({ viewfinder, target, isSingleShot, requestId });
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));
  const isRecording = actions.recordingStartTime !== null;
  const idleAction = mode === 'photo' ? 'takePhoto' : 'startRecording';
  const shutterAction = isRecording ? 'stopRecording' : idleAction;

  // The camera is released while another screen covers this one.
  useEffect(() => navigation.addListener('blur', () => setCapabilities(null)), [navigation]);

  function pressShutter() {
    if (shutterAction === 'takePhoto') {
      const restore = withTiming(0, { duration: animationDurations.medium });
      flashOpacity.set(withSequence(withTiming(0.8, { duration: 0 }), restore));
    }
    void actions[shutterAction]();
  }

  async function changeMode(nextMode: CameraMode) {
    if (actions.isBusy || nextMode === mode) return;
    setCapabilities(null);
    await selectMode(nextMode);
  }

  function retryCamera() {
    setHasFailed(false);
    void requestPermission();
  }

  const title = targetName || t(target.meterId ? 'media.camera.meter' : 'media.camera.title');
  if (access === 'denied' || hasFailed) {
    return (
      <DarkScreen
        header={<ScreenHeader title={title} trailing={<LatestCapture target={target} />} />}
      >
        <CameraUnavailable
          reason={access === 'denied' ? 'denied' : 'failed'}
          onRetry={retryCamera}
          onImport={actions.importFromLibrary}
        />
      </DarkScreen>
    );
  }

  const tools = (
    <View className="flex-row gap-2">
      {capabilities?.hasTorch && (
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'primary' : 'tinted'}
          label={t(isTorchOn ? 'media.camera.torchOff' : 'media.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
      <IconButton
        icon="images-outline"
        label={t('media.camera.import')}
        isDisabled={isRecording}
        onPress={actions.importFromLibrary}
      />
    </View>
  );

  const controls = (
    <CameraControls
      shutter={
        <ShutterButton action={shutterAction} isDisabled={!capabilities} onPress={pressShutter} />
      }
      target={target}
      mode={mode}
      onModeChange={changeMode}
      isSingleShot={isSingleShot}
      isRecording={isRecording}
      isLeaving={actions.isLeaving}
      isLandscape={isLandscape}
    />
  );

  return (
    <DarkScreen
      header={<ScreenHeader title={title} trailing={tools} />}
      footer={!isLandscape && controls}
    >
      <View className="flex-1 flex-row">
        <ViewfinderFrame>
          {access === 'granted' && isFocused && (
            <Viewfinder
              ref={viewfinder}
              mode={mode}
              hasSound={hasSound}
              isTorchOn={isTorchOn}
              onReady={setCapabilities}
              onError={() => setHasFailed(true)}
            />
          )}
          {/* Drawn above the preview, because Android's camera surface ignores opacity. */}
          <Animated.View style={[StyleSheet.absoluteFill, flashStyle]}>
            <View className="flex-1 bg-background" />
          </Animated.View>
          {mode === 'photo' && <MoveInOverlay mediaIds={parseIdList(overlayMediaIds)} />}
          {actions.recordingStartTime !== null && (
            <RecordingTimer startTime={actions.recordingStartTime} />
          )}
        </ViewfinderFrame>
        {isLandscape && controls}
      </View>
    </DarkScreen>
  );
}
