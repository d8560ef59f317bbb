import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { DiscardSheet } from './discard-sheet';

interface LeaveGuard {
  /** To render on the screen. */
  question: ReactNode;
  /** Leaves with no question, once the work is saved or deleted. */
  leave(action: NavigationAction): void;
}

/** Asks before a screen with unsaved work is left, by whatever way. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const settled = useRef(false);
  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    settled.current ? navigation.dispatch(action) : setHeld(action),
  );
  return {
    question: held && (
      <DiscardSheet onDiscard={() => navigation.dispatch(held)} onClose={() => setHeld(null)} />
    ),
    leave(action) {
      // A slow save can end after its screen was left, and must not close another.
      if (!navigation.isFocused()) return;
      settled.current = true;
      navigation.dispatch(action);
    },
  };
}
