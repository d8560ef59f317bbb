import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';

const FIRST = 5;
const STEP = 100;

/** The children stand above the entries. */
interface Props<Entry> extends PropsWithChildren {
  title: string;
  entries: readonly Entry[];
  renderEntry(entry: Entry): ReactNode;
}

/** A section that may have thousands of rows. It starts with a few, so that what follows stays in reach. */
export function LongSection<Entry>({ title, entries, renderEntry, children }: Props<Entry>): ReactNode {
  const [shown, setShown] = useState(FIRST);
  if (entries.length === 0) return null;
  const more = Math.min(STEP, entries.length - shown);
  return (
    <Section title={title}>
      {children}
      {entries.slice(0, shown).map(renderEntry)}
      {more > 0 && <Button kind="plain" label={`Show ${more} more`} onPress={() => setShown(shown + STEP)} />}
    </Section>
  );
}
