import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { Sheet } from '../ui/sheet';
import { Input } from '../ui/text-field';
import { ScannerField } from './scanner-field';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const onEntry = jest.fn();
const onSave = jest.fn();

function ScreenUnderSheet() {
  const [note, setNote] = useState('');
  return (
    <>
      <ScannerField onEntry={onEntry} />
      <Sheet title="Reason" onClose={jest.fn()}>
        <Input label="Note" value={note} onChangeText={setNote} onSubmitEditing={onSave} />
      </Sheet>
    </>
  );
}

const field = (label) => screen.getByLabelText(label, { includeHiddenElements: true });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function typeNote(keys, gap) {
  for (const key of keys) {
    fireEvent.changeText(field('Note'), field('Note').props.value + key);
    wait(gap);
  }
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  render(<ScreenUnderSheet />);
});

test("the sheet's own scanner field takes focus, so that Enter presses no button, and passes scans on", () => {
  TextInput.prototype.focus.mockClear();
  wait(250);
  expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual([
    'Scanner',
  ]);
  fireEvent(field('Scanner'), 'change', { nativeEvent: { text: 'A1-B1' }, timeStamp: 1 });
  fireEvent(field('Scanner'), 'submitEditing', { timeStamp: 2 });
  expect(onEntry.mock.calls).toEqual([['A1-B1', 'enter']]);
});

test('a scan into a note leaves the note as it was, and does not save it', () => {
  typeNote('wet', 200);
  typeNote('4006381333931', 5);
  fireEvent(field('Note'), 'submitEditing');
  expect([onEntry.mock.calls, onSave.mock.calls]).toEqual([[['4006381333931', 'enter']], []]);

  typeNote(' box', 200);
  fireEvent(field('Note'), 'submitEditing');
  expect(field('Note').props.value).toBe('wet box');
  expect([onEntry, onSave].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
});
