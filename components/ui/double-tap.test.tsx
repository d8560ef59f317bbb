import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './button';
import { isSecondTap } from './double-tap';

const touch = (timestamp, pageX = 180) => ({ nativeEvent: { timestamp, pageX, pageY: 500 } });

test('a touch is a second tap only when it is both soon and near', () => {
  render(<Button label="Confirm" />);
  fireEvent.press(screen.getByRole('button'), touch(1_000));
  expect([touch(1_200, 190), touch(1_200, 260), touch(1_500)].map(isSecondTap)).toEqual([true, false, false]);
});

test('a stepper repeats', () => {
  render(<Button repeats label="One more" />);
  fireEvent.press(screen.getByRole('button'), touch(5_000));
  expect(isSecondTap(touch(5_100))).toBe(false);
});
