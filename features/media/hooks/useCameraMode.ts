import { useMicrophonePermissions } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/ui';

import type { CameraMode } from '../device/viewfinderTypes';

/** Asks for the microphone only when the user picks video. A refusal gives silent videos. */
export function useCameraMode() {
  const { t } = useTranslation();
  const [, requestMicrophone] = useMicrophonePermissions({ get: false });
  const [state, setState] = useState({ mode: 'photo' as CameraMode, hasSound: false });

  async function selectMode(mode: CameraMode) {
    if (mode === 'photo') return setState({ mode, hasSound: false });
    const { granted } = await requestMicrophone();
    setState({ mode, hasSound: granted });
    if (granted) return;
    const action = { label: t('media.camera.settings'), onPress: () => Linking.openSettings() };
    showToast({
      message: t('media.camera.microphoneDenied'),
      tone: 'danger',
      action: Platform.OS === 'web' ? undefined : action,
    });
  }

  return { ...state, selectMode };
}
