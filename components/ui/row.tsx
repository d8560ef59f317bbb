import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { FIXED, type ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/labels';
import { GUTTER, TARGET } from '@/constants/layout';
import { useColors } from '@/context/theme-context';
import { Icon, IconDisc } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Content {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: ToneName;
  /** The label is a code. */
  code?: boolean;
}

interface Props extends Content, Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  /** Stands in place of the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a section or a sheet: icon, label and chevron. */
export function Row({ label, detail, icon, tone, code, trailing, onPress, ...props }: Props): ReactNode {
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant={code ? 'code' : 'strong'} ink={tone === 'bad' ? 'bad' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" ink="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" ink="quiet" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface ToggleProps extends Content {
  value: boolean;
  onChange(value: boolean): void;
}

const MARKS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['ellipse-outline', 'checkmark-circle'],
} as const;

export function CheckRow({
  value,
  onChange,
  role = 'checkbox',
  ...content
}: ToggleProps & { role?: keyof typeof MARKS }): ReactNode {
  const mark = <Icon name={MARKS[role][value ? 1 : 0]} size={26} ink={value ? 'accent' : 'quiet'} />;
  return (
    <Row {...content} role={role} aria-checked={value} trailing={mark} onPress={() => onChange(!value)} />
  );
}

export function SwitchRow({ value, onChange, ...content }: ToggleProps): ReactNode {
  const colors = useColors();
  const trackColor = { false: colors.neutral.vivid, true: colors.accent.fill };
  // The web's switch has a colour of its own for the thumb when on.
  const thumb = { thumbColor: FIXED.white, activeThumbColor: FIXED.white };
  const picture = (
    <View aria-hidden {...{ inert: true }} style={styles.picture}>
      <Switch value={value} trackColor={trackColor} {...thumb} />
    </View>
  );
  return (
    <Row
      {...content}
      role="switch"
      aria-checked={value}
      trailing={picture}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TARGET.loop,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  words: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
});
