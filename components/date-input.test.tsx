import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from './date-input';

const lateEvening = new Date(2027, 0, 2, 23, 30);

afterEach(() => jest.restoreAllMocks());

test("iOS's picker gives the local day", () => {
  const onChange = jest.fn();
  render(<DateInput label="From" value="2027-01-04" onChange={onChange} />);
  const { props } = screen.getByLabelText('From');
  expect(props.date).toBe(new Date(2027, 0, 4).getTime());
  act(() => props.onChange({ nativeEvent: { timestamp: lateEvening.getTime() } }));
  expect(onChange).toHaveBeenCalledWith('2027-01-02');
});

test("Android's dialog gives the local day", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, lateEvening));
  const onChange = jest.fn();
  render(<DateInput label="From" value="2027-01-04" onChange={onChange} />);
  fireEvent.press(screen.getByText('4 Jan 2027'));
  expect(onChange).toHaveBeenCalledWith('2027-01-02');
});
