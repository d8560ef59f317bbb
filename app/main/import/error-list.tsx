import type { ImportError } from '@warehouse/core/wire/import';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { LongSection } from './long-section';

export function ErrorList({ title, errors }: { title: string; errors: readonly ImportError[] }): ReactNode {
  return (
    <LongSection
      title={title}
      entries={errors}
      renderEntry={({ row, message }) => (
        <Row key={row} icon="alert-circle" tone="bad" label={`Row ${row}`} detail={message} />
      )}
    />
  );
}
