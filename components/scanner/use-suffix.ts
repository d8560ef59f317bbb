import type { Wedge } from '@warehouse/core/scan/wedge';
import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useSettings } from '@/context/settings-context';
import type { Settings } from '@/services/settings';

/** The props by which a field hears a scanner's Enter or Tab, and keeps its focus. */
export function useSuffix(
  field: RefObject<TextInput | null>,
  wedge: Wedge,
  listening: boolean,
  end: (suffix: Settings['suffix'], at: number) => void,
): TextInputProps {
  const { suffix } = useSettings().settings;
  return {
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: (event) => end('enter', event.timeStamp),
    onKeyPress(event) {
      if (event.nativeEvent.key !== 'Tab' || !wedge.inBurst(event.timeStamp)) return;
      event.preventDefault();
      end('tab', event.timeStamp);
    },
    onBlur(event) {
      // Android reports no hardware key: its Tab shows only as focus moving on.
      if (!listening || suffix !== 'tab' || !wedge.inBurst(event.timeStamp)) return;
      end('tab', event.timeStamp);
      field.current?.focus();
    },
  };
}
