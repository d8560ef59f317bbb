import { choicesFor, differences, remainingDoubts } from '@warehouse/core/capture/marks';
import type { Reading } from '@warehouse/core/ocr/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { CODE_ADVANCE, MarkedCode } from './marked-code';
import { useContentWidth } from './use-content-width';

const INSET = 12;
const EDGE = 2;
const SIZE = { least: 14, compact: 20, most: 34 };
const BLANK = '\u00A0';

interface Props {
  label?: string;
  /** For one of several fields in a sheet. */
  compact?: boolean;
  reading: Reading;
  text: string;
  numeric?: boolean;
  onChange(text: string): void;
  onSubmit: (() => void) | undefined;
}

/** The text, as large as fits, with its doubtful characters marked and other readings one tap away. */
export function ValueEditor(props: Props): ReactNode {
  const { label = 'Recognised text', compact, reading, text, numeric, onChange, onSubmit } = props;
  const styles = useStyles();
  const room = useContentWidth() - 2 * (INSET + EDGE);
  // Half a character is left for the caret. A field that scrolled would slide off its marks.
  const fitting = Math.floor(room / (CODE_ADVANCE * (text.length + 0.5)));
  const fits = fitting >= SIZE.least;
  const size = { fontSize: Math.max(SIZE.least, Math.min(compact ? SIZE.compact : SIZE.most, fitting)) };
  const doubts = remainingDoubts(reading, text);
  const choices = choicesFor(reading, text);
  return (
    <>
      <View style={[styles.box, !reading.confident && text === reading.text && text !== '' && styles.unsure]}>
        {/* A browser's field cannot style its characters, so the marks lie behind it, on blanks of the same width. */}
        {fits && (
          <View aria-hidden style={styles.marks}>
            <MarkedCode
              text={BLANK.repeat(text.length)}
              marks={doubts}
              tone="caution"
              allowFontScaling={false}
              style={size}
            />
          </View>
        )}
        <Input
          code
          label={label}
          value={text}
          allowFontScaling={false}
          autoCapitalize={/[a-z]/.test(reading.text) ? 'none' : 'characters'}
          inputMode={numeric ? 'numeric' : 'text'}
          returnKeyType="done"
          style={[styles.input, compact && styles.low, size]}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
      </View>
      {!fits && <MarkedCode text={text} marks={doubts} tone="caution" />}
      {choices.length > 0 && (
        <PillRow>
          {choices.map((choice, index) => (
            <Touchable
              key={index}
              aria-label={`Use ${choice}`}
              style={styles.choice}
              onPress={() => onChange(choice)}
            >
              <Text variant="small" ink="quiet">
                or
              </Text>
              <MarkedCode text={choice} marks={differences(choice, text)} tone="accent" style={styles.code} />
              {choice === reading.nearMatch?.text && (
                <Text variant="small" ink="quiet">
                  a known code
                </Text>
              )}
            </Touchable>
          ))}
        </PillRow>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    borderRadius: RADIUS.field,
    borderWidth: EDGE,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  unsure: { borderColor: colors.caution.vivid },
  marks: { ...StyleSheet.absoluteFill, justifyContent: 'center', paddingLeft: INSET },
  input: {
    position: 'relative',
    minHeight: TARGET.loop,
    paddingHorizontal: INSET,
    borderWidth: 0,
    borderRadius: RADIUS.field - EDGE,
    backgroundColor: 'transparent',
  },
  low: { minHeight: TARGET.normal },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: TARGET.normal,
    paddingHorizontal: INSET,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  code: { flexGrow: 1, flexShrink: 1, fontSize: 17 },
}));
