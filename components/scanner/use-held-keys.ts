import type { Wedge } from '@warehouse/core/scan/wedge';
import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A phone edits its field off the JavaScript thread, so no key needs to be held back. */
export function useHeldKeys(
  _field: RefObject<TextInput | null>,
  _wedge: Wedge,
  _state: { active: boolean; shown: boolean },
  _onText: (text: string, at: number) => void,
): void {}
