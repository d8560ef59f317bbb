import { useNavigation } from '@react-navigation/native';
import { counted } from '@warehouse/core/text/words';
import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { MemberLine } from '@/components/member-line';
import { Screen } from '@/components/screen';
import { Notice } from '@/components/ui/notice';
import { Row, SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSession, useSignedIn } from '@/context/session-context';
import { useSyncStatus } from '@/hooks/use-sync-status';
import type { SyncStatus } from '@/services/work/work';
import { ChoiceRow } from './choice-row';
import { APPEARANCES, MODES, SUFFIXES } from './choices';
import { LeaveWorkspace } from './leave-workspace';
import { NameSheet } from './name-sheet';
import { PasswordSheet } from './password-sheet';
import { SignOutSheet } from './sign-out-sheet';
import { useSettingChange } from './use-setting-change';

function syncSummary({ waiting, refused }: SyncStatus): string {
  if (refused > 0) return `${counted(refused, 'change')} to review`;
  return waiting > 0 ? `${counted(waiting, 'change')} to send` : 'Everything is sent';
}

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { serverUrl } = useSession();
  const { member, workspaceName } = useSignedIn();
  const { settings, change, error } = useSettingChange();
  const status = useSyncStatus();
  const [sheet, setSheet] = useState<'name' | 'password' | 'signOut' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Screen tab title="Settings" caption={workspaceName} footer={error && <Notice>{error}</Notice>}>
      <Section>
        <MemberLine member={member} />
        <Row icon="person" label="Change name" onPress={() => setSheet('name')} />
        <Row icon="key" label="Change password" onPress={() => setSheet('password')} />
      </Section>
      {member.role === 'supervisor' && <LeaveWorkspace />}
      <Section title="Scanning">
        <ChoiceRow
          icon="scan"
          label="Default scan mode"
          choices={MODES}
          value={settings.scanMode}
          onChoose={(scanMode) => change({ scanMode })}
        />
        <ChoiceRow
          icon="return-down-back"
          label="Scan suffix"
          choices={SUFFIXES}
          value={settings.suffix}
          onChoose={(suffix) => change({ suffix })}
        />
        <Row
          icon="bluetooth"
          label="Bluetooth scanner setup"
          detail="Pair and test a scanner"
          onPress={() => navigate('ScannerSetup')}
        />
        <SwitchRow
          icon="volume-high"
          label="Sound"
          detail="A tone answers each scan"
          value={settings.sound}
          onChange={(sound) => change({ sound })}
        />
      </Section>
      <Section title="This device">
        <ChoiceRow
          icon="contrast"
          label="Appearance"
          choices={APPEARANCES}
          value={settings.appearance}
          onChoose={(appearance) => change({ appearance })}
        />
        <Row icon="sync" label="Sync" detail={syncSummary(status)} onPress={() => navigate('Sync')} />
        <Row icon="log-out" tone="bad" label="Sign out" onPress={() => setSheet('signOut')} />
      </Section>
      <Text selectable centered variant="small" ink="quiet">
        {`Version ${Constants.expoConfig?.version} · ${serverUrl}`}
      </Text>
      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
    </Screen>
  );
}
