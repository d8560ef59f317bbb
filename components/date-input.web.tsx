import type { ReactNode } from 'react';
import { DARK } from '@/constants/colors';
import { RADIUS, TARGET, TYPE } from '@/constants/layout';
import { useColors } from '@/context/theme-context';
import type { DateInputProps } from './date-input';

export function DateInput({ label, mode = 'date', value, onChange }: DateInputProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      // Without it, a year can have six digits.
      max={mode === 'date' ? '2999-12-31' : undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...TYPE.body,
        fontFamily: 'system-ui',
        boxSizing: 'border-box',
        width: '100%',
        height: TARGET.normal,
        padding: '0 8px',
        borderRadius: RADIUS.field,
        border: `1px solid ${colors.outline}`,
        background: colors.card,
        color: colors.text,
        colorScheme: colors === DARK ? 'dark' : 'light',
      }}
    />
  );
}
