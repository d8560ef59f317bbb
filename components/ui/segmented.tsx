import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/labels';
import { RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown in place of a label that is too long for its segment. */
  short?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface Props<Value> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'white' : 'neutral';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length === 2 && styles.half, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} ink={ink} />}
            <Text
              variant="label"
              ink={ink}
              centered
              maxFontSizeMultiplier={1.3}
              style={option.icon ? styles.caption : styles.label}
            >
              {option.short ?? option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.neutral.tint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET.normal,
    minWidth: TARGET.normal,
    paddingHorizontal: 4,
    borderRadius: RADIUS.card - 3,
  },
  half: { flexBasis: 0 },
  chosen: { backgroundColor: colors.accent.fill },
  label: { fontSize: 14 },
  caption: { fontSize: 12 },
}));
