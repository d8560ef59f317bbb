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
          icon="barcode"
          label="3. Scan the barcode above"
          detail="The app finds the scanner's suffix and separators, and checks its keyboard layout."
        />
      </Section>
      <Section title="If something is wrong">
        <Row
          label="The scanner cannot read the screen"
          detail="Turn the brightness up. A laser scanner reads only print: scan any label to find its suffix."
        />
        <Row
          label="The on-screen keyboard is gone"
          detail="Phones hide it while a keyboard is paired. Android has a switch under Physical keyboard. For an iPhone, see the scanner's manual."
        />
      </Section>
    </Screen>
  );
}
