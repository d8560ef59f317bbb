import { Vibration } from 'react-native';
import { signal } from './feedback';

test.each([
  ['right', 0],
  ['finished', 0],
  ['wrong', 1],
  ['ask', 1],
])('%s runs the motor at full strength %i times', async (kind, times) => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReset();
  signal(kind, false);
  await new Promise(setImmediate);
  expect(vibrate).toHaveBeenCalledTimes(times);
});
