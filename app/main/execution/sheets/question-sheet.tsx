import type { Question } from '@warehouse/core/loop/loop-state';
import { refusalOf } from '@warehouse/core/loop/outcome';
import { describeValues, sentence } from '@warehouse/core/loop/wording';
import { formatDay } from '@warehouse/core/text/times';
import { readScan } from '@warehouse/core/scan/read-scan';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { OverlayProps } from '../use-loop';
import { NumberPad } from './number-pad';

interface Wording {
  title: string;
  message: string;
  /** With none, the answer is a number of units. */
  choices?: readonly string[];
  decline?: string;
}

function wordingOf(question: Question): Wording {
  switch (question.kind) {
    case 'case size':
      return {
        title: 'How many in this case?',
        message: `${question.barcode} is a case of ${question.sku}.`,
      };
    case 'link':
      return { title: `Link to ${question.sku}`, message: `${question.barcode} will count as this item.` };
    case 'expired': {
      const goods = question.lot ? `Lot ${question.lot} of ${question.sku}` : question.sku;
      const message = `${goods} expired on ${formatDay(question.expiry)}.`;
      return { title: 'Expired stock', message, choices: ['Count it anyway'], decline: 'Do not count it' };
    }
    case 'reading':
      return {
        title: 'What does the label say?',
        message: 'This barcode can be read in more than one way. Check the print beside it.',
        choices: question.choices.map((choice) => sentence(describeValues(choice) || 'only the item')),
        decline: 'None of these',
      };
    case 'label':
      return {
        title: 'Which label was that on?',
        message: `${sentence(describeValues(question.part))} was scanned between two labels.`,
        choices: question.labels,
      };
    case 'serial': {
      const serials = question.values.map((value) => readScan(value).text);
      if (!question.looksLike) {
        return {
          title: 'Which is the serial?',
          message: 'Check the print beside the barcodes.',
          choices: serials,
          decline: 'None of these',
        };
      }
      const message = `${serials[0]} looks like ${question.looksLike}.`;
      return {
        title: 'Is this the serial?',
        message,
        choices: ['Yes, it is the serial'],
        decline: 'No, scan another',
      };
    }
  }
}

/** What the loop asks when it is not sure. */
export function QuestionSheet({
  question,
  feedback,
  send,
}: Omit<OverlayProps, 'onClose'> & { question: Question }): ReactNode {
  const { title, message, choices, decline } = wordingOf(question);
  const answer = async (value: number): Promise<void> => void (await send({ type: 'answer', value }));
  const turnDown = (): void => void send({ type: 'decline' });
  const areCodes = question.kind !== 'expired' && !('looksLike' in question);
  const linking = question.kind === 'link';
  return (
    <Sheet title={title} onClose={turnDown}>
      <Text>{message}</Text>
      <Notice>{refusalOf({ feedback })}</Notice>
      {choices ? (
        <Section>
          {choices.map((label, index) => (
            <Row key={index} code={areCodes} label={label} onPress={() => void answer(index)} />
          ))}
        </Section>
      ) : (
        <NumberPad
          label="Units in one scan"
          optional={linking}
          placeholder={linking ? 1 : undefined}
          onSet={answer}
        />
      )}
      {decline && <Button large label={decline} kind="tinted" tone="neutral" onPress={turnDown} />}
    </Sheet>
  );
}
