import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

type CameraAccess = 'pending' | 'granted' | 'denied';

/** Asks on mount, and checks again when the user returns from the system settings. */
export function useCameraAccess() {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    getPermission()
      .then((current) => (current.granted ? current : requestPermission()))
      .catch(() => setHasFailed(true));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') getPermission().catch(() => setHasFailed(true));
    });
    return () => subscription.remove();
  }, [getPermission, requestPermission]);

  const isDenied = hasFailed || permission?.status === 'denied';
  const access: CameraAccess = permission?.granted ? 'granted' : isDenied ? 'denied' : 'pending';
  return { access, requestPermission };
}
