import type { RecordChanges } from '@warehouse/core/wire/import-preview';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { LongSection } from './long-section';

/** What a file changes about the items, or the locations, that are here. */
export function RecordChangeList({ title, records }: { title: string; records: RecordChanges }): ReactNode {
  const { changes, changed } = records;
  return (
    <LongSection
      title={changed > changes.length ? `${title}: the first ${changes.length}` : title}
      entries={changes}
      renderEntry={({ row, code, differences }) => (
        <Row key={row} code label={code} detail={differences.join('\n')} />
      )}
    />
  );
}
