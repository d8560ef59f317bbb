import { GROUP_SEPARATOR } from '@warehouse/core/scan/gs1';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScannerField } from '@/components/scanner/scanner-field';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { signal } from '@/services/feedback';
import type { Settings } from '@/services/settings';
import { SUFFIX_NAME } from './choices';
import { useSettingChange } from './use-setting-change';

interface Scan {
  value: string;
  suffix: Settings['suffix'] | null;
}

/** Shows the last scan and its suffix, and offers to make that suffix the setting. */
export function ScannerTest(): ReactNode {
  const styles = useStyles();
  const { settings, change, error } = useSettingChange();
  const [last, setLast] = useState<Scan | null>(null);
  const suffix = last?.suffix;
  return (
    <Section padded title="Test">
      <ScannerField
        onEntry={(value, ending) => {
          signal(ending ? 'right' : 'wrong', settings.sound);
          setLast({ value, suffix: ending });
        }}
      >
        <View aria-live="polite" style={styles.field}>
          <Icon name="barcode-outline" size={24} ink="accent" />
          <Text
            testID="last-scan"
            variant={last ? 'code' : 'body'}
            ink={last ? 'text' : 'quiet'}
            style={styles.value}
          >
            {last ? last.value.replaceAll(GROUP_SEPARATOR, '<GS>') : 'Scan any barcode'}
          </Text>
        </View>
      </ScannerField>
      {suffix && <Notice tone="good">{`The scanner works. Its suffix is ${SUFFIX_NAME[suffix]}.`}</Notice>}
      {suffix === null && (
        <Notice tone="caution">
          No suffix came, so this counts as typing. Set the scanner to send Enter.
        </Notice>
      )}
      {suffix && suffix !== settings.suffix ? (
        <Button label={`Use ${SUFFIX_NAME[suffix]} as the suffix`} onPress={() => change({ suffix })} />
      ) : (
        <Text variant="small" ink="quiet">{`The app is set to ${SUFFIX_NAME[settings.suffix]}.`}</Text>
      )}
      <Notice>{error}</Notice>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TARGET.normal,
    padding: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent.text,
  },
  value: { flex: 1 },
}));
