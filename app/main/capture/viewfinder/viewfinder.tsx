import type { Verdict } from '@warehouse/core/capture/serial-run';
import type { CameraView } from 'expo-camera';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CameraStage } from '@/components/camera/camera-stage';
import { BENCH_WIDTH, COLUMN, GUTTER } from '@/constants/layout';
import { ThemeContext, useColors } from '@/context/theme-context';
import { engine } from '@/services/ocr/device-engine';
import type { Photo } from '@/services/ocr/ocr-engine';
import type { OverlayProps } from '../../execution/use-loop';
import { ReviewBack } from '../review/review-panel';
import { EngineFailure } from './engine-failure';
import { Frame, frameSize, type Subject } from './frame';
import { MessagePill, ScanAnswer } from './message-pill';
import { ShutterRow, type Waiting } from './shutter-row';
import { Target } from './target';
import { useEngine } from './use-engine';
import { useShot } from './use-shot';
import { useWatch } from './use-watch';

interface Props<Result> extends OverlayProps, PropsWithChildren {
  subject: Subject;
  prompt: string;
  /** Null means that nothing was readable. */
  read(photo: Photo): Promise<Result | null>;
  /** `done` brings the camera back. */
  review(photo: Photo, result: Result, done: () => void): ReactNode;
  /** With this, the camera also reads with no shutter, and offers each read. */
  watch?: { paused: boolean; offer(result: Result): Verdict };
  /** What was read and waits for Accept. The list stands over the frame. */
  waiting?: Waiting & { list: ReactNode };
}

/** The camera of both OCR modes. It keeps running under the review. Its children stand over the shutter. */
export function Viewfinder<Result>(props: Props<Result>): ReactNode {
  const { subject, prompt, read, review, watch, waiting, view, send, onClose, children } = props;
  const colors = useColors();
  const preview = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const frame = frameSize(subject, preview, insets);
  // On a phone held sideways, stacked controls would cover the frame.
  const low = preview.height < Math.min(preview.width, 520);
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [started, setStarted] = useState(false);
  const reviewBack = useRef<() => void>(null);
  const { status, progress, retry } = useEngine();
  const { busy = false, photo, result, problem, take, show, fail, discard } = useShot(read);
  useWatch(
    watch && started ? camera : null,
    { frame, preview },
    {
      ready: status === 'ready' && !watch?.paused && !busy && !photo && !view.state.question,
      read,
      onRead(taken, found) {
        const verdict = watch!.offer(found);
        if (verdict.kind === 'add') discard();
        if (verdict.kind === 'refuse') fail(verdict.message);
        if (verdict.kind === 'review') show(taken, found);
        return verdict.kind === 'review';
      },
    },
  );

  const feedback = problem ? { kind: 'wrong' as const, message: problem } : busy ? undefined : props.feedback;
  const onCameraReady = (): void => {
    engine.tuneCamera();
    setStarted(true);
  };
  const tryAgain = (): void => {
    discard();
    retry();
  };
  const reviewing = photo && result && review(photo, result, discard);

  function content(): ReactNode {
    if (reviewing) {
      return (
        <>
          <ThemeContext value={colors}>
            <ReviewBack value={reviewBack}>{reviewing}</ReviewBack>
          </ThemeContext>
          <ScanAnswer feedback={props.feedback} top={insets.top + GUTTER} />
        </>
      );
    }
    if (status === 'failed') return <EngineFailure onRetry={tryAgain} onClose={onClose} />;
    return (
      <>
        <Frame size={frame} preview={preview} photo={photo} wrong={feedback?.kind === 'wrong'} />
        <View style={[styles.column, low && styles.wide]}>
          <View style={[styles.top, { bottom: (preview.height + frame.height) / 2 - insets.bottom + 8 }]}>
            <Target view={view} subject={subject} waiting={waiting?.count ?? 0} />
            {waiting?.list}
          </View>
          <View style={styles.controls}>
            <MessagePill
              prompt={busy ? 'Reading…' : view.step === 'finished' ? 'This line is finished' : prompt}
              feedback={feedback}
              progress={progress}
            />
            <View style={low ? styles.beside : styles.controls}>
              {children && <View style={low && styles.half}>{children}</View>}
              <View style={low && styles.half}>
                <ShutterRow
                  view={view}
                  send={(input) => {
                    discard();
                    return send(input);
                  }}
                  waiting={waiting}
                  ready={started}
                  busy={busy}
                  onShoot={() => camera && void take(() => engine.shoot(camera, { frame, preview }))}
                  onClose={onClose}
                />
              </View>
            </View>
          </View>
        </View>
      </>
    );
  }
  return (
    <CameraStage
      title={`Line ${view.walk.lines.indexOf(view.line) + 1} of ${view.walk.lines.length}`}
      camera={{ ...engine.cameraProps, ref: setCamera, onCameraReady, animateShutter: false }}
      bare={Boolean(reviewing)}
      onClose={() => (reviewBack.current ?? onClose)()}
    >
      {content()}
    </CameraStage>
  );
}

const styles = StyleSheet.create({
  column: {
    ...COLUMN,
    maxWidth: BENCH_WIDTH,
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
  },
  top: { position: 'absolute', top: 0, left: GUTTER, right: GUTTER, gap: 8 },
  controls: { gap: 12 },
  wide: { maxWidth: COLUMN.maxWidth },
  beside: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  half: { flex: 1 },
});
