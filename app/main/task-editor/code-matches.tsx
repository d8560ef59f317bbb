import { codeKey } from '@warehouse/core/model/fields';
import { looksLike } from '@warehouse/core/scan/looks-like';
import { readScan } from '@warehouse/core/scan/read-scan';
import type { ReactNode } from 'react';
import { Suggestions } from '@/components/form/suggestions';
import { Text, type Ink } from '@/components/ui/text';
import { codeOf, useRecords, type CatalogueRecord, type RecordKind } from '../catalogue/use-records';
import type { CodeLookup } from './use-code-lookup';

interface Props {
  kind: RecordKind;
  text: string;
  lookup: CodeLookup;
  onChoose(code: string): void;
}

function describeKnown(record: CatalogueRecord, { kind, text }: Props): string {
  const name = codeKey(codeOf(record)) === codeKey(text) ? '' : codeOf(record);
  return [name, 'sku' in record && record.description].filter(Boolean).join(' · ') || `Known ${kind}`;
}

function describeUnknown({ kind, text, lookup }: Props): [string, Ink] {
  const otherKind = kind === 'item' ? 'location' : 'item';
  const [other] = lookup.named(otherKind, text);
  const adds = `Saving the task adds it as a new ${kind}.`;
  if (other) return [`This is the ${otherKind} ${codeOf(other)}. ${adds}`, 'caution'];
  if (looksLike(readScan(text))) return [`No ${kind} has this barcode. ${adds}`, 'caution'];
  return [`A new ${kind}. Saving the task adds it.`, 'quiet'];
}

/** Says whether a typed code is known, and offers those that hold it, so that a slip makes no new record. */
export function CodeMatches(props: Props): ReactNode {
  const { kind, text, lookup, onChoose } = props;
  const { data: records, hasNextPage } = useRecords(kind, text);
  const named = lookup.named(kind, text, records);
  if (named.length === 1) {
    return (
      <Text variant="small" ink="good" numberOfLines={1}>
        {describeKnown(named[0]!, props)}
      </Text>
    );
  }
  if (named.length > 1) return <Suggestions values={named.map(codeOf)} onChoose={onChoose} />;
  if (!records) return null;

  const [words, ink] = describeUnknown(props);
  const offered = records.filter(
    (record) => !('sku' in record) || codeKey(record.client) === codeKey(lookup.client),
  );
  return (
    <>
      {!hasNextPage && (
        <Text variant="small" ink={ink}>
          {words}
        </Text>
      )}
      <Suggestions values={offered.map(codeOf)} onChoose={onChoose} />
    </>
  );
}
