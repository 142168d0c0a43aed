import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '../../design/Toast';
import type { CameraPermission } from '../../services/camera';
import { useServices } from '../../shared/appContext';

interface CameraPermissionState {
  /** Null until the system has answered. */
  permission: CameraPermission | null;
  requestPermission(): void;
}

/** Asks when the scanner opens, and checks again when the user returns from the settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const requestPermission = useCallback(() => {
    camera.requestPermission().then(setPermission, showErrorToast);
  }, [camera]);

  useEffect(() => {
    requestPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') camera.getPermission().then(setPermission, showErrorToast);
    });
    return () => subscription.remove();
  }, [camera, requestPermission]);

  return { permission, requestPermission };
}
