import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { Button, IconButton, ScreenHeader, SegmentedControl } from '@/components/ui';
import { animationDurations } from '@/config/theme';
import { useIsScreenFocused } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';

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
  const viewfinder = useRef<ViewfinderHandle>(null);
  const { access, requestPermission } = useCameraAccess();
  const { mode, hasSound, selectMode } = useCameraMode();
  const actions = useCameraActions({ viewfinder, target, isSingleShot, requestId });
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const previewOpacity = useSharedValue(1);
  const isRecording = actions.recordingStartTime !== null;
  const idleAction = mode === 'photo' ? 'takePhoto' : 'startRecording';
  const shutterAction = isRecording ? 'stopRecording' : idleAction;

  // The camera is released while another screen covers this one.
  useEffect(() => navigation.addListener('blur', () => setCapabilities(null)), [navigation]);

  function pressShutter() {
    if (shutterAction === 'takePhoto') {
      const restore = withTiming(1, { duration: animationDurations.medium });
      previewOpacity.set(withSequence(withTiming(0.2, { duration: 0 }), restore));
    }
    void actions[shutterAction]();
  }

  async function changeMode(nextMode: CameraMode) {
    if (actions.isBusy || nextMode === mode) return;
    setCapabilities(null);
    await selectMode(nextMode);
  }

  function retry() {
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
          onRetry={retry}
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
    <>
      {!isSingleShot && (
        <View className={`w-56 self-center ${isRecording ? 'opacity-40' : 'opacity-100'}`}>
          <SegmentedControl
            label={t('media.camera.mode')}
            value={mode}
            onChange={changeMode}
            options={[
              { value: 'photo', label: t('media.kinds.photo') },
              { value: 'video', label: t('media.kinds.video') },
            ]}
          />
        </View>
      )}
      <View className="flex-row items-center py-1">
        <View className="flex-1 items-start">
          {!isSingleShot && !isRecording && <LatestCapture target={target} />}
        </View>
        <ShutterButton action={shutterAction} isDisabled={!capabilities} onPress={pressShutter} />
        <View className="flex-1 items-end">
          {!isSingleShot && <Button label={t('common.done')} onPress={navigation.goBack} />}
        </View>
      </View>
    </>
  );

  return (
    <DarkScreen header={<ScreenHeader title={title} trailing={tools} />} footer={controls}>
      <ViewfinderFrame>
        <Animated.View style={{ flex: 1, opacity: previewOpacity }}>
          {access === 'granted' && isFocused && (
            <Viewfinder
              key={mode}
              ref={viewfinder}
              mode={mode}
              hasSound={hasSound}
              isTorchOn={isTorchOn}
              onReady={setCapabilities}
              onError={() => setHasFailed(true)}
            />
          )}
        </Animated.View>
        {mode === 'photo' && <MoveInOverlay mediaIds={parseIdList(overlayMediaIds)} />}
        {actions.recordingStartTime !== null && (
          <RecordingTimer startTime={actions.recordingStartTime} />
        )}
      </ViewfinderFrame>
    </DarkScreen>
  );
}
