import { openSettings } from 'expo-linking';

/** Why no permission can help, or null. */
export function cameraObstacle(): string | null {
  return null;
}

/** Opens the place where the camera is allowed. Gives directions where that cannot be done. */
export async function openCameraSettings(): Promise<string | null> {
  await openSettings();
  return null;
}
