import { AccessibilityInfo } from 'react-native';
import { nativeScreenReader } from '../nativeScreenReader';

test("returns the system's setting", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  expect(await nativeScreenReader.isEnabled()).toBe(true);
});

test('subscribes to changes of the setting', () => {
  const handler = jest.fn();
  nativeScreenReader.onChange(handler);
  expect(AccessibilityInfo.addEventListener).toHaveBeenLastCalledWith('screenReaderChanged', handler);
});

test('removes the subscription', () => {
  const subscription = { remove: jest.fn() };
  jest.mocked(AccessibilityInfo.addEventListener).mockReturnValueOnce(subscription);
  const unsubscribe = nativeScreenReader.onChange(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
