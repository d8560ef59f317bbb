import { alphabetChoices, type Alphabet, type Encoding } from '@warehouse/core/import/alphabets';
import { mapRows } from '@warehouse/core/import/map-rows';
import { mappingFor, missingChoices, type Choices, type Mapping } from '@warehouse/core/import/mapping';
import { previewImport, type Preview } from '@warehouse/core/import/preview';
import { readTable, type Table } from '@warehouse/core/import/read-table';
import type { TaskType } from '@warehouse/core/model/task';
import type { DecimalMark, ImportField, ImportRequest } from '@warehouse/core/wire/import';
import { useMemo, useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { useDebounced } from '@/hooks/use-debounced';
import type { NamedFile } from '@/services/files/pick-file';
import { choicesFor, type PastChoices } from '@/services/files/remembered';

export interface OpenedFile extends NamedFile {
  /** Read as Unicode. */
  table: Table;
  pastChoices: PastChoices;
}

export interface Review {
  table: Table;
  choices: Choices;
  /** The choices are those of an earlier file with the same headers. */
  remembered: boolean;
  mapping: Mapping;
  preview: Preview;
  /** Empty when the file's letters raise no question. */
  alphabets: Alphabet[];
  encoding: Encoding | undefined;
  decimalMark: DecimalMark | undefined;
  /** Why the file cannot be imported yet. */
  obstacle: string | undefined;
  request(): ImportRequest;
  setType(type: TaskType): void;
  setColumn(field: ImportField, column: number | null): void;
  setReference(reference: string): void;
  setPlainCodes(plainCodes: boolean): void;
  setEncoding(encoding: Encoding): void;
  setDecimalMark(mark: DecimalMark): void;
}

/** So that 5,000 rows are not judged again at every key. */
const TYPING_PAUSE_MS = 300;

/** A supervisor's answers about a file, and what the file comes to with them. */
export function useReview(file: OpenedFile): Review {
  const [{ table, encoding }, setReading] = useState<{ table: Table; encoding?: Encoding }>({
    table: file.table,
  });
  const [changed, setChanged] = useState<Choices>();
  const [typedReference, setReference] = useState(file.name.replace(/\.\w+$/, ''));
  const reference = useDebounced(typedReference, TYPING_PAUSE_MS);
  const [decimalMark, setDecimalMark] = useState<DecimalMark>();
  const rereading = useAction();

  const choices = useMemo(
    () => changed ?? choicesFor(file.pastChoices, table.headers) ?? {},
    [changed, file, table],
  );
  const mapping = useMemo(() => mappingFor(table, choices, reference), [table, choices, reference]);
  const preview = useMemo(() => previewImport(table, mapping, decimalMark), [table, mapping, decimalMark]);
  const asksAlphabet = preview.hasUnreadLetters || encoding !== undefined;
  const alphabets = useMemo(() => (asksAlphabet ? alphabetChoices(file.bytes) : []), [asksAlphabet, file]);

  const openQuestion = [
    rereading.error,
    alphabets.length > 0 && !encoding && 'Choose the right spelling',
    ...Object.values(missingChoices({ ...mapping, reference: typedReference })),
    preview.unclearQuantity && !decimalMark && 'Choose what the quantity means',
    preview.formattedCode && mapping.plainCodes === undefined && 'Choose how the codes are written',
  ].find((question) => typeof question === 'string');
  // While a question is open, the plan would list errors that an answer is about to remove.
  const plan = openQuestion ? null : preview.plan;

  return {
    table,
    choices,
    remembered: !changed && Object.keys(choices).length > 0,
    mapping,
    preview: { ...preview, plan },
    alphabets,
    encoding,
    decimalMark,
    obstacle: plan?.tasks.length === 0 ? 'No row can be imported' : openQuestion,
    request: () => ({ rows: mapRows(table, { ...mapping, reference: typedReference }).rows, decimalMark }),
    setType: (type) => setChanged({ ...choices, type }),
    setColumn: (field, column) => {
      if (field === 'qty') setDecimalMark(undefined);
      setChanged({ ...choices, columns: { ...choices.columns, [field]: column } });
    },
    setReference,
    setPlainCodes: (plainCodes) => setChanged({ ...choices, plainCodes }),
    setEncoding: (next) =>
      rereading.run(async () => setReading({ table: readTable(file.bytes, next), encoding: next })),
    setDecimalMark,
  };
}
