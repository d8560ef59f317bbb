/** The phone app is installed with all its files, so only the web app has anything to do. */
export function registerOffline(startApp: () => void): void {
  startApp();
}
