import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { ScannerTest } from './scanner-test';

export function ScannerSetupScreen(): ReactNode {
  return (
    <Screen title="Bluetooth scanner">
      <ScannerTest />
      <Section title="Pair it as a keyboard">
        <Row
          icon="keypad"
          label="1. Choose keyboard mode"
          detail="Scan the setup code for keyboard (HID) mode in the scanner's manual."
        />
        <Row
          icon="bluetooth"
          label="2. Pair it"
          detail="Open this device's Bluetooth settings, and choose the scanner."
        />
        <Row
          icon="return-down-back"
          label="3. Give it a suffix"
          detail="Scan the manual's code that adds Enter or Tab to each scan. Then test it above."
        />
      </Section>
      <Section title="If something is wrong">
        <Row label="The scan waits in the field" detail="The scanner sends no suffix. Repeat step 3." />
        <Row
          label="Letters or signs are swapped"
          detail="Give the scanner the same keyboard layout as this device."
        />
        <Row
          label="The on-screen keyboard is gone"
          detail="Phones hide it while a keyboard is paired. Android has a switch under Physical keyboard. For an iPhone, see the scanner's manual."
        />
      </Section>
    </Screen>
  );
}
