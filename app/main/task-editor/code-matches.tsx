import { codeKey } from '@warehouse/core/model/fields';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useRecords, type CatalogueRecord, type RecordKind } from '../catalogue/use-records';

const MOST_OFFERED = 5;

interface Props {
  kind: RecordKind;
  text: string;
  onChoose(code: string): void;
}

function codeOf(record: CatalogueRecord): string {
  return 'sku' in record ? record.sku : record.code;
}

/** Says whether a typed code is known, and offers those that hold it, so that a slip makes no new record. */
export function CodeMatches({ kind, text, onChoose }: Props): ReactNode {
  const { data: records, hasNextPage } = useRecords(kind, text);
  if (!records) return null;
  const known = records.find((record) => codeKey(codeOf(record)) === codeKey(text));
  if (known) {
    return (
      <Text variant="small" ink="good" numberOfLines={1}>
        {('sku' in known && known.description) || `Known ${kind}`}
      </Text>
    );
  }
  return (
    <>
      {!hasNextPage && <Text variant="small" ink="quiet">{`A new ${kind}. Saving the task adds it.`}</Text>}
      {records.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.offers}>
          {records
            .slice(0, MOST_OFFERED)
            .map(codeOf)
            .map((code) => (
              <Button
                key={code}
                label={code}
                aria-label={`Use ${code}`}
                kind="tinted"
                onPress={() => onChoose(code)}
              />
            ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ offers: { gap: 6 } });
