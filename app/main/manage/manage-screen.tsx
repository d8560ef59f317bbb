import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Pill } from '@/components/ui/pill';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useSignedIn } from '@/context/session-context';
import { useAttentionCount } from '@/hooks/use-attention-count';

export function ManageScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { workspaceName } = useSignedIn();
  const attention = useAttentionCount();
  return (
    <Screen tab title="Manage" caption={workspaceName}>
      <Section title="The floor">
        <Row
          icon="speedometer"
          label="Today"
          detail="What is waiting, late or short"
          onPress={() => navigate('Today')}
        />
        <Row
          icon="alert-circle"
          tone={attention > 0 ? 'caution' : undefined}
          label="Needs attention"
          detail={attention > 0 ? 'Waiting for your decision' : 'Nothing waits for you'}
          trailing={attention > 0 ? <Pill tone="caution" label={String(attention)} /> : undefined}
          onPress={() => navigate('Attention')}
        />
      </Section>
      <Section title="Work">
        <Row
          icon="cloud-upload"
          label="Import"
          detail="Tasks, items and locations from your WMS"
          onPress={() => navigate('Import')}
        />
        <Row icon="share" label="Export" detail="Results for your WMS" onPress={() => navigate('Export')} />
        <Row
          icon="add"
          label="New task"
          detail="Enter the lines by hand"
          onPress={() => navigate('TaskEditor')}
        />
      </Section>
      <Section title="Warehouse">
        <Row
          icon="cube"
          label="Locations & Items"
          detail="Positions, barcodes and serials"
          onPress={() => navigate('Catalogue')}
        />
        <Row
          icon="print"
          label="Print labels"
          detail="Barcodes for bins, items and totes"
          onPress={() => navigate('Labels')}
        />
        <Row icon="people" label="Team" detail="Invite code and members" onPress={() => navigate('Team')} />
      </Section>
    </Screen>
  );
}
