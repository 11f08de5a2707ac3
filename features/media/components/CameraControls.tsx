import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SegmentedControl } from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';

import type { CameraMode } from '../device/viewfinderTypes';
import type { CaptureTarget } from '../domain/captures';
import { LatestCapture } from './LatestCapture';

type Props = {
  shutter: ReactNode;
  target: CaptureTarget;
  mode: CameraMode;
  onModeChange: (mode: CameraMode) => void;
  isSingleShot: boolean;
  isRecording: boolean;
  /** The screen closes once the last shots and imports are stored. */
  isLeaving: boolean;
  /** Stacks the controls in a column, beside the viewfinder. */
  isLandscape: boolean;
};

export function CameraControls({
  shutter,
  target,
  mode,
  onModeChange,
  isSingleShot,
  isRecording,
  isLeaving,
  isLandscape,
}: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const frameClasses = `items-center justify-center ${isLandscape ? 'w-64 gap-6 px-4' : 'gap-3 py-1'}`;
  if (isSingleShot) return <View className={frameClasses}>{shutter}</View>;

  return (
    <View className={frameClasses}>
      <View className={`w-56 ${isRecording ? 'opacity-40' : 'opacity-100'}`}>
        <SegmentedControl
          label={t('media.camera.mode')}
          value={mode}
          onChange={onModeChange}
          options={[
            { value: 'photo', label: t('media.kinds.photo') },
            { value: 'video', label: t('media.kinds.video') },
          ]}
        />
      </View>
      {isLandscape && shutter}
      <View className="min-h-14 w-full flex-row items-center">
        <View className="flex-1 items-start">
          {!isRecording && <LatestCapture target={target} />}
        </View>
        {!isLandscape && shutter}
        <View className="flex-1 items-end">
          <Button
            isCompact
            label={t('common.done')}
            isLoading={isLeaving}
            onPress={navigation.goBack}
          />
        </View>
      </View>
    </View>
  );
}
