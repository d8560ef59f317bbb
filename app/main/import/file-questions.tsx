import { FIELD_LABELS } from '@warehouse/core/import/fields';
import { missingChoices } from '@warehouse/core/import/mapping';
import { MAX_CODE_LENGTH } from '@warehouse/core/model/fields';
import { TASK_TYPES, type TaskType } from '@warehouse/core/model/task';
import type { ReactNode } from 'react';
import { CheckRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { TextField } from '@/components/ui/text-field';
import { TASK_TYPE } from '@/constants/labels';
import type { Review } from './use-review';

const TYPE_OPTIONS = TASK_TYPES.map((value) => ({ value, ...TASK_TYPE[value] }));
const NO_ALPHABET = {
  encoding: 'utf-8',
  sample: 'None of these',
  name: 'Skip the rows that have such letters',
} as const;

/** What the file does not say for itself. A file with all five columns, in Unicode, raises none of these. */
export function FileQuestions({ review }: { review: Review }): ReactNode {
  const { mapping, alphabets } = review;
  const { unclearQuantity: unclear, formattedCode } = review.preview;
  return (
    <>
      {alphabets.length > 0 && (
        <Section title="The file is not UTF-8. Which spelling is right?">
          {[...alphabets, NO_ALPHABET].map(({ encoding, sample, name }) => (
            <CheckRow
              key={encoding}
              role="radio"
              label={sample}
              detail={name}
              value={review.encoding === encoding}
              onChange={() => review.setEncoding(encoding)}
            />
          ))}
        </Section>
      )}
      {mapping.columns.type === undefined && (
        <Section title="Type of task" padded>
          <Segmented<TaskType | ''>
            label="Type of task"
            options={TYPE_OPTIONS}
            value={mapping.type ?? ''}
            onChange={(type) => type && review.setType(type)}
          />
        </Section>
      )}
      {mapping.columns.reference === undefined && (
        <Section padded>
          <TextField
            code
            label="Reference for the whole file"
            hint="If the file holds several orders, choose their column below."
            error={missingChoices(mapping).reference}
            maxLength={MAX_CODE_LENGTH}
            defaultValue={mapping.reference}
            onChangeText={review.setReference}
          />
        </Section>
      )}
      {unclear && (
        <Section title={`What is the quantity ${unclear.row.qty} in row ${unclear.row.row}?`}>
          {(['.', ','] as const).map((mark) => (
            <CheckRow
              key={mark}
              role="radio"
              label={String(unclear.meanings[mark])}
              detail={
                unclear.row.qty?.includes(mark)
                  ? 'The last three digits are decimals'
                  : 'It is in the thousands'
              }
              value={review.decimalMark === mark}
              onChange={() => review.setDecimalMark(mark)}
            />
          ))}
        </Section>
      )}
      {formattedCode && (
        <Section title={`${FIELD_LABELS[formattedCode.field]}: how does your WMS write it?`}>
          {[true, false].map((plain) => (
            <CheckRow
              key={String(plain)}
              role="radio"
              label={plain ? formattedCode.digits : formattedCode.written}
              detail={plain ? 'The file has codes formatted as numbers' : 'Keep the codes as they are'}
              value={mapping.plainCodes === plain}
              onChange={() => review.setPlainCodes(plain)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
