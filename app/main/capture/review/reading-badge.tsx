import type { Reading } from '@warehouse/core/ocr/types';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/pill';

/** How far the text can be trusted. Nothing vouches for text that was changed. */
export function ReadingBadge({ reading, text }: { reading: Reading; text: string }): ReactNode {
  if (text !== reading.text) return <Pill label="Edited" icon="pencil" />;
  if (!reading.confident) return <Pill label="Check this" icon="eye" tone="caution" />;
  if (reading.vouchedBy) return <Pill label={reading.vouchedBy} icon="shield-checkmark" tone="good" />;
  return <Pill label="Clear read" icon="checkmark-circle" tone="good" />;
}
