import { Fragment, useState, type ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';

const FIRST_PAGE = 30;

interface Props<Entry> {
  title?: string;
  entries: readonly Entry[];
  children(entry: Entry): ReactNode;
}

/** Rows of which there may be thousands. Drawing them all at once would hold up the next scan. */
export function PagedRows<Entry>({ title, entries, children }: Props<Entry>): ReactNode {
  const [shown, setShown] = useState(FIRST_PAGE);
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      {entries.slice(0, shown).map((entry, index) => (
        <Fragment key={index}>{children(entry)}</Fragment>
      ))}
      {entries.length > shown && (
        <Row label={`${entries.length - shown} more`} icon="arrow-down" onPress={() => setShown(shown * 2)} />
      )}
    </Section>
  );
}
