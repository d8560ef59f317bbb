export function cameraObstacle(): string | null {
  return window.isSecureContext ? null : 'The camera needs HTTPS';
}

export async function openCameraSettings(): Promise<string | null> {
  return window.isSecureContext
    ? 'Tap the icon beside the address in your browser, and allow the camera for this site. Then come back here.'
    : 'Browsers give the camera only to HTTPS sites. Ask whoever runs the server to turn HTTPS on.';
}
