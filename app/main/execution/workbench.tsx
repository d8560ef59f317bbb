import type { ScanMode } from '@warehouse/core/model/line';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraBlocked } from '@/components/camera/camera-blocked';
import { ScannerField } from '@/components/scanner/scanner-field';
import { Screen } from '@/components/screen';
import { Button, IconButton } from '@/components/ui/button';
import { TASK_TYPE } from '@/constants/labels';
import { BENCH_WIDTH, COLUMN, GUTTER } from '@/constants/layout';
import { useSettings } from '@/context/settings-context';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { Deck } from './card/deck';
import { LineCard } from './card/line-card';
import { Dock } from './dock';
import { ModeSwitch, usesCamera } from './mode-switch';
import { Overlay, type OverlayName } from './overlay';
import { promptFor } from './prompt';
import { StatusStrip } from './status-strip';
import { useLoop, type Send, type Standing } from './use-loop';

interface Props {
  initial: Standing;
  onSummary(): void;
}

/** Line Execution's layout: the card, the dock, what to do next, and the input modes. */
export function Workbench({ initial, onSummary }: Props): ReactNode {
  const { view, feedback, send: advance } = useLoop(initial);
  const { task } = view;
  const { scanMode } = useSettings().settings;
  const [chosenMode, setMode] = useState(scanMode);
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const { blocked, request } = useCameraAccess();
  const mode = blocked && usesCamera(chosenMode) ? 'manual' : chosenMode;

  const send: Send = async (input) => {
    const outcome = await advance(input);
    if (outcome.needsReason) setOverlay('exception');
    if (outcome.commit?.last) {
      setOverlay(null);
      onSummary();
    }
    return outcome;
  };
  const choose = async (chosen: ScanMode): Promise<void> => {
    setMode(chosen);
    if (usesCamera(chosen) && (await request())) setOverlay(chosen);
  };
  const index = task.lines.indexOf(view.line);
  const turnTo = (position: number): void =>
    void send({ type: 'goTo', lineId: (task.lines[position] ?? view.line).id });

  return (
    <Screen
      scroll={false}
      title={task.reference}
      caption={TASK_TYPE[task.type].label}
      captionInk={task.type}
      actions={<IconButton label="Menu" icon="ellipsis-horizontal" onPress={() => setOverlay('menu')} />}
    >
      <View style={styles.bench}>
        <Deck index={index} count={task.lines.length} onTurn={turnTo}>
          <LineCard view={view} send={send} onOpen={setOverlay} />
        </Deck>
        <View style={styles.row}>
          <Dock task={task} index={index} onPress={() => setOverlay('lines')} />
          <Button
            label="Short/Exception"
            kind="tinted"
            tone="caution"
            disabled={view.step === 'finished'}
            style={styles.exception}
            onPress={() => setOverlay('exception')}
          />
        </View>
        <View style={styles.row}>
          <StatusStrip prompt={promptFor(view, mode)} feedback={feedback} />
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
          active={overlay === null}
          typing={mode === 'manual'}
          placeholder="Type a code"
          onEntry={(value, suffix) =>
            void send({ type: 'scan', value, mode: suffix && mode !== 'manual' ? 'bluetooth' : 'manual' })
          }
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
      {overlay && (
        <Overlay name={overlay} loop={{ view, feedback, send }} onOpen={setOverlay} onSummary={onSummary} />
      )}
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
  exception: { paddingHorizontal: 14 },
});
