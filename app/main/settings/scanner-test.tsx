import { checkScanner, type ScannerCheck } from '@warehouse/core/scan/scanner-check';
import { GROUP_SEPARATOR } from '@warehouse/core/scan/scanner-profile';
import type { Suffix } from '@warehouse/core/scan/wedge';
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
import { ScannerFindings } from './scanner-findings';
import { SetupBarcode } from './setup-barcode';
import { useSettingChange } from './use-setting-change';

const SUFFIX_WORDS: Record<Suffix, { found: string; use: string }> = {
  enter: { found: 'The scan arrived. Its suffix is Enter.', use: 'Use Enter as the suffix' },
  tab: { found: 'The scan arrived. Its suffix is Tab.', use: 'Use Tab as the suffix' },
  none: { found: 'No suffix came. That works, but scans are faster with Enter.', use: 'Use no suffix' },
};

interface Scan {
  value: string;
  suffix: Suffix | null;
  check: ScannerCheck | null;
}

/** Sets the app up from one scan of its own barcode. Any other scan is shown, with its suffix. */
export function ScannerTest(): ReactNode {
  const styles = useStyles();
  const { settings, change, error } = useSettingChange();
  const [last, setLast] = useState<Scan | null>(null);
  const take = (value: string, suffix: Suffix | null): void => {
    const check = suffix && checkScanner(value);
    if (suffix && check) change({ suffix, separator: check.separator });
    signal(suffix && check?.layout !== 'wrong' ? 'right' : 'wrong', settings.sound);
    setLast({ value, suffix, check });
  };
  const suffix = last?.suffix;
  return (
    <Section padded title="Test">
      <SetupBarcode />
      <ScannerField endsOnPause onEntry={take}>
        <View aria-live="polite" style={styles.field}>
          <Icon name="barcode-outline" size={24} ink="accent" />
          <Text
            testID="last-scan"
            variant={last ? 'code' : 'body'}
            ink={last ? 'text' : 'quiet'}
            style={styles.value}
          >
            {last ? last.value.replaceAll(GROUP_SEPARATOR, '<GS>') : 'Scan the barcode above'}
          </Text>
        </View>
      </ScannerField>
      {suffix && <Notice tone={suffix === 'none' ? 'caution' : 'good'}>{SUFFIX_WORDS[suffix].found}</Notice>}
      {suffix === null && <Notice tone="caution">These keys came slowly, so they count as typing.</Notice>}
      {last?.check && <ScannerFindings {...last.check} />}
      {suffix && suffix !== settings.suffix && (
        <Button label={SUFFIX_WORDS[suffix].use} onPress={() => change({ suffix })} />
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
