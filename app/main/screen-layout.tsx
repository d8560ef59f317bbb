import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

function FrozenBehind({ children }: PropsWithChildren): ReactNode {
  const hidden = !useIsFocused();
  // A screen renders once more first, or a sheet that closes as it leaves would stay open.
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(hidden));
    return () => clearTimeout(timer);
  }, [hidden]);
  return <Freeze freeze={hidden && settled}>{children}</Freeze>;
}

/** Does on the web what `freezeOnBlur` does on a phone: a hidden screen does not render on each scan. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <FrozenBehind>{children}</FrozenBehind> : children;
}
