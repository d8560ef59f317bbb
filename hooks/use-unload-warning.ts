/** Only a browser can be asked to wait before it closes the app. */
export function useUnloadWarning(_unsaved: boolean): void {}
