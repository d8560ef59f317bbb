import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '../use-loop';
import { SkipRow } from './skip-row';

export function MenuSheet(props: OverlayProps & { onCaptured(): void; onSummary(): void }): ReactNode {
  const { view, onCaptured, onSummary, onClose } = props;
  const navigation = useNavigation();
  const open = view.step !== 'finished';
  const leave = (go: () => void): void => {
    onClose();
    go();
  };
  return (
    <Sheet title="Menu" onClose={onClose}>
      <Section>
        {open && <Row label="Serials, lot and tracking" icon="pricetags" onPress={onCaptured} />}
        {open && <SkipRow {...props} />}
        <Row label="Summary" icon="stats-chart" onPress={() => leave(onSummary)} />
        <Row
          label="Scanner setup"
          icon="bluetooth"
          onPress={() => leave(() => navigation.navigate('ScannerSetup'))}
        />
      </Section>
    </Sheet>
  );
}
