import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useLoopActions, type OverlayProps } from '../use-loop';
import { WaysOut } from './ways-out';

export function MenuSheet(props: OverlayProps & { onSummary(): void }): ReactNode {
  const { view, onSummary, onClose } = props;
  const navigation = useNavigation();
  const { open } = useLoopActions();
  const unfinished = view.step !== 'finished';
  const leave = (go: () => void): void => {
    onClose();
    go();
  };
  return (
    <Sheet title="Menu" onClose={onClose}>
      <Section>
        {unfinished && (
          <Row label="Serials, lot and tracking" icon="pricetags" onPress={() => open('captured')} />
        )}
        {view.slot !== null && <Row label="Cart and totes" icon="cart" onPress={() => open('cart')} />}
        <Row label="Summary" icon="stats-chart" onPress={() => leave(onSummary)} />
        <Row
          label="Scanner setup"
          icon="bluetooth"
          onPress={() => leave(() => navigation.navigate('ScannerSetup'))}
        />
      </Section>
      {unfinished && <WaysOut {...props} />}
    </Sheet>
  );
}
