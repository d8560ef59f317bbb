import type { ScanMode } from '@warehouse/core/model/line';
import { counted } from '@warehouse/core/text/words';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraBlocked } from '@/components/camera/camera-blocked';
import { ScannerField } from '@/components/scanner/scanner-field';
import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/button';
import { TASK_TYPE } from '@/constants/labels';
import { BENCH_WIDTH, COLUMN, GUTTER } from '@/constants/layout';
import { useSettings } from '@/context/settings-context';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { Deck } from './card/deck';
import { LineCard } from './card/line-card';
import { Dock } from './dock';
import { ModeSwitch, usesCamera, type CameraMode } from './mode-switch';
import { Offers } from './offers';
import { Overlays } from './overlays';
import { StatusStrip } from './status-strip';
import { useLine, useLoop, useLoopActions } from './use-loop';
import { useSignals } from './use-signals';

interface Props {
  onSummary(): void;
}

/** The card, the dock, what to do next, and the input modes. Each part follows the loop by itself. */
function Bench({ onSummary }: Props): ReactNode {
  const { send } = useLoopActions();
  const { settings } = useSettings();
  const [chosenMode, setMode] = useState(settings.scanMode);
  const [camera, setCamera] = useState<CameraMode | null>(null);
  const { blocked, request } = useCameraAccess();
  const mode = blocked && usesCamera(chosenMode) ? 'manual' : chosenMode;
  const choose = async (chosen: ScanMode): Promise<void> => {
    setMode(chosen);
    if (usesCamera(chosen) && (await request())) setCamera(chosen);
  };
  const enter = (value: string, scanned: boolean): void =>
    void send({ type: 'scan', value, mode: scanned ? 'bluetooth' : 'manual', scanner: settings });

  return (
    <>
      <View style={styles.bench}>
        <Deck>
          <LineCard />
        </Deck>
        <Offers>
          <Dock />
        </Offers>
        <View style={styles.row}>
          <StatusStrip mode={mode} />
          {usesCamera(mode) && (
            <IconButton
              label="Open camera"
              icon="scan"
              kind="filled"
              size={64}
              onPress={() => void choose(mode)}
            />
          )}
        </View>
        <ScannerField
          typing={mode === 'manual'}
          placeholder="Type a code"
          onEntry={(value, suffix) => enter(value, suffix !== null)}
        />
        <View>
          <ModeSwitch
            mode={mode}
            cameraBlocked={blocked !== null}
            onChange={(chosen) => void choose(chosen)}
          />
          {blocked !== null && <CameraBlocked reason={blocked} />}
        </View>
      </View>
      <Overlays camera={camera} onCloseCamera={() => setCamera(null)} onSummary={onSummary} />
    </>
  );
}

export function Workbench({ onSummary }: Props): ReactNode {
  const { open } = useLoopActions();
  const { reference, type, orders } = useLine(({ task, walk, slot }) => ({
    reference: task.reference,
    type: task.type,
    orders: slot === null ? null : walk.tasks.length,
  }));
  useSignals();

  const done = useLoop((loop) => loop.done);
  const finish = useEffectEvent(onSummary);
  useEffect(() => {
    if (done) finish();
  }, [done]);

  return (
    <Screen
      scroll={false}
      title={reference}
      caption={orders === null ? TASK_TYPE[type].label : `Walk · ${counted(orders, 'order')}`}
      captionInk={type}
      actions={<IconButton label="Menu" icon="ellipsis-horizontal" onPress={() => open('menu')} />}
    >
      <Bench onSummary={onSummary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bench: {
    ...COLUMN,
    maxWidth: BENCH_WIDTH,
    maxHeight: 860,
    flex: 1,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
    gap: 6,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
