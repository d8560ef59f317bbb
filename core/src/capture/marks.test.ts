import { expect, test } from 'vitest';
import { choicesFor, differences, remainingDoubts, unsureReading } from './marks';

const reading = {
  ...unsureReading('AO1-B8'),
  doubtful: [1, 5],
  alternatives: ['A01-B8', 'AO1-BB', 'A01-BB'],
};

test.each([
  ['AB-1001', 'ab-1001', []],
  ['AB-1001', 'A8-1002', [1, 6]],
  ['AB-10011', 'AB-1001', [7]],
  ['AB-1001', 'AB1001', [2]],
  ['AB', '', [0, 1]],
])('%s differs from %s at %j', (text, other, positions) => {
  expect(differences(text, other)).toEqual(positions);
});

test.each([
  ['AO1-B8', [1, 5]],
  ['A01-B8', [5]],
  ['XAO1-B8', [2, 6]],
  ['A1-B8', [4]],
  ['', []],
])('after an edit to "%s", the marks are at %j', (text, positions) => {
  expect(remainingDoubts(reading, text)).toEqual(positions);
});

test('a choice trades places with the first reading', () => {
  expect(choicesFor(reading, 'AO1-BB')).toEqual(['A01-B8', 'AO1-B8', 'A01-BB']);
});

test('a known code is offered for an unsure read, and never for a sure one', () => {
  const nearMatch = { text: 'AO1-B9', differing: [5] };
  expect(choicesFor({ ...reading, nearMatch }, reading.text)).toEqual(['AO1-B9', 'A01-B8', 'AO1-BB']);
  expect(choicesFor({ ...reading, nearMatch, confident: true }, reading.text)).not.toContain('AO1-B9');
});
