import { useEffect, useEffectEvent } from 'react';

/** Reports the link that opened the app. It leaves the address bar after signing in, so that no bookmark keeps it. */
export function useOpenedLink(onLink: (link: string) => void): void {
  const report = useEffectEvent(onLink);
  useEffect(() => {
    const read = (): void => {
      if (location.hash) report(location.href);
    };
    read();
    window.addEventListener('hashchange', read);
    return () => {
      window.removeEventListener('hashchange', read);
      history.replaceState(history.state, '', location.pathname);
    };
  }, []);
}
