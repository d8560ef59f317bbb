/** A phone's camera opens an invite in the browser. The phone app scans it on Sign in instead. */
export function useOpenedLink(_onLink: (link: string) => void): void {}
