import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

function FrozenBehind({ children }: PropsWithChildren): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}

/** Does on the web what `freezeOnBlur` does on a phone: a hidden screen does not render on each scan. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <FrozenBehind>{children}</FrozenBehind> : children;
}
