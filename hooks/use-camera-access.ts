import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { cameraObstacle } from '@/services/camera/access';

interface CameraAccess {
  /** Why the camera cannot be used, or null when it can be, or can be asked for. */
  blocked: string | null;
  /** Android asks once more after a first refusal. Otherwise only the settings can allow the camera. */
  canAskAgain: boolean;
  /** Asks if need be. True when the camera can be opened. */
  request(): Promise<boolean>;
}

export function useCameraAccess(): CameraAccess {
  const [permission, ask, check] = useCameraPermissions();
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => state === 'active' && void check());
    return () => listener.remove();
  }, [check]);
  return {
    blocked: cameraObstacle() ?? (permission?.status === 'denied' ? 'Camera access is off' : null),
    // For the web, expo-camera always says that it can, but a browser never does.
    canAskAgain: Platform.OS !== 'web' && permission?.canAskAgain === true,
    request: async () => permission?.granted || (await ask()).granted,
  };
}
