import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useSignedIn } from '@/context/session-context';

export function ManageScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { workspaceName } = useSignedIn();
  return (
    <Screen tab title="Manage" caption={workspaceName}>
      <Section title="Work">
        <Row
          icon="cloud-upload"
          label="Import"
          detail="Tasks from your WMS's CSV file"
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
