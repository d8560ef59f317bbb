import { formatMoment } from '@warehouse/core/text/times';
import type { HistoryEvent } from '@warehouse/core/wire/line-history';
import type { ScanEvent } from '@warehouse/core/wire/operations';
import type { ScanMode } from '@warehouse/core/model/line';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EnteredValues } from '@/components/entered-values';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SCAN_MODE } from '@/constants/labels';

const ENTERED_BY: Record<ScanMode, string> = {
  camera: 'Scanned by camera',
  bluetooth: 'Scanned',
  ocr_single: 'Read from print',
  ocr_multi: 'Read from print',
  manual: 'Typed',
};

const SETTLED = { apply: ' A supervisor applied it.', discard: ' A supervisor discarded it.' };

/** A unit that was scanned twelve times running is one row. */
function runsOf(scans: ScanEvent[]): (ScanEvent & { times: number })[] {
  const runs: (ScanEvent & { times: number })[] = [];
  for (const scan of scans) {
    const last = runs.at(-1);
    if (last?.value === scan.value && last.mode === scan.mode && last.result === scan.result) last.times += 1;
    else runs.push({ ...scan, times: 1 });
  }
  return runs;
}

function titleOf({ entry, conflicted }: HistoryEvent, isCorrection: boolean): string {
  if (!entry) return 'Entered';
  if (entry.skipped)
    return entry.confirmedQty > 0 ? `Left for later at ${entry.confirmedQty}` : 'Left for later';
  if (conflicted) return `Confirmed ${entry.confirmedQty}, in conflict with another entry`;
  return `${isCorrection ? 'Corrected to' : 'Confirmed'} ${entry.confirmedQty}`;
}

export function HistoryCard({
  event,
  isCorrection,
}: {
  event: HistoryEvent;
  isCorrection: boolean;
}): ReactNode {
  const { entry, memberName, at, scanEvents, refusal, settlement } = event;
  return (
    <Card testID="history-event">
      <View>
        <Text variant="strong">{titleOf(event, isCorrection)}</Text>
        <Text variant="small" ink="quiet">{`${memberName} · ${formatMoment(at)}`}</Text>
      </View>
      {entry && <EnteredValues entered={entry} />}
      <Notice tone="caution">
        {refusal !== null && `Refused: ${refusal}.${settlement ? SETTLED[settlement] : ''}`}
      </Notice>
      {runsOf(scanEvents).map((scan, index) => {
        const wrong = scan.result === 'mismatch';
        const facts = [wrong && 'Mismatch', ENTERED_BY[scan.mode], scan.times > 1 && `${scan.times} times`];
        return (
          <View key={index} style={styles.scan}>
            <Icon name={wrong ? 'close-circle' : SCAN_MODE[scan.mode].icon} ink={wrong ? 'bad' : 'quiet'} />
            <View style={styles.fill}>
              <Text variant="code" style={styles.code}>
                {scan.value}
              </Text>
              <Text variant="small" ink={wrong ? 'bad' : 'quiet'}>
                {[...facts.filter(Boolean), dayjs(scan.at).format('HH:mm:ss')].join(' · ')}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  scan: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  code: { fontSize: 14 },
});
