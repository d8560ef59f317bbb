import { useIsFocused } from '@react-navigation/native';
import { GROUP_SEPARATOR } from '@warehouse/core/scan/scanner-profile';
import { Wedge } from '@warehouse/core/scan/wedge';
import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSettings } from '@/context/settings-context';
import { KeyField, type KeyFieldProps } from './key-field';
import { listenForScans, useScanRouting, type ScanListener } from './scan-routing';

type Props = Pick<KeyFieldProps, 'typing' | 'placeholder' | 'endsOnPause' | 'onEntry' | 'children'>;

/** Takes every scan while its screen is in front, also under a sheet or a camera, or in another field. */
export function ScannerField({ onEntry, ...field }: Props): ReactNode {
  const { settings, update } = useSettings();
  const [wedge] = useState(() => new Wedge({ clearsAtOnce: Platform.OS === 'web' }));
  const inFront = useIsFocused();

  const take: ScanListener['onEntry'] = (value, suffix) => {
    onEntry(value, suffix);
    if (settings.separator !== null || !value.includes(GROUP_SEPARATOR)) return;
    // If this cannot be stored, it is only learnt again after a restart.
    update({ separator: GROUP_SEPARATOR }).catch(() => {});
  };
  const takeRouted = useEffectEvent(take);
  useLayoutEffect(() => {
    if (!inFront) return;
    // A field on the screen before may still have focus.
    Keyboard.dismiss();
    return listenForScans({ wedge, onEntry: (value, suffix) => takeRouted(value, suffix) });
  }, [inFront, wedge]);

  const covered = useScanRouting(({ layers }) => layers.length > 0);
  return <KeyField {...field} wedge={wedge} active={inFront && !covered} onEntry={take} />;
}
