import { useEffect } from 'react';

/** Has the browser ask before it reloads, leaves or closes a page with unsaved work. */
export function useUnloadWarning(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    // The compiler would share one function among all forms, and the first to close would remove it.
    const ask = { handleEvent: (event: Event): void => event.preventDefault() };
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
