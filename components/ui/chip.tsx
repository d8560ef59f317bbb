import type { ReactNode } from 'react';
import type { IconName } from '@/constants/labels';
import { RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  icon?: IconName;
  selected: boolean;
  /** The chip opens a list of choices, and is not itself a toggle. */
  menu?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, selected, menu, onPress }: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'white' : 'text';
  return (
    <Touchable
      role={menu ? 'button' : 'checkbox'}
      aria-checked={menu ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} ink={ink} />}
      <Text variant="label" ink={ink} style={styles.label}>
        {label}
      </Text>
      {menu && <Icon name="chevron-down" size={14} ink={ink} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TARGET.normal,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent.fill, borderColor: colors.accent.fill },
  label: { fontSize: 14 },
}));
