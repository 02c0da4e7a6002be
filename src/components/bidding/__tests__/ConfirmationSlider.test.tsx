import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { ConfirmationSlider } from '../ConfirmationSlider';

// The thumb travels 200 points in a track of this width.
const TRACK_WIDTH = 282;

async function renderSlider() {
  const onConfirm = jest.fn();
  render(<ConfirmationSlider label="Slide to bid" actionLabel="Place bid" onConfirm={onConfirm} />, {
    wrapper: GestureHandlerRootView,
  });
  const track = screen.getByRole('button', { name: 'Place bid' });
  fireEvent(track, 'layout', { nativeEvent: { layout: { width: TRACK_WIDTH } } });
  await advanceTime(100);
  return { track, onConfirm };
}

test.each([
  [169, 0],
  [170, 1],
])('a slide of %i of 200 points confirms %i times', async (translationX, expectedCallCount) => {
  const { onConfirm } = await renderSlider();
  fireGestureHandler(getByGestureTestId('confirmation-slider'), [{ translationX }]);
  await advanceTime(100);
  expect(onConfirm).toHaveBeenCalledTimes(expectedCallCount);
});

test('switch and voice control confirm without a slide', async () => {
  const { track, onConfirm } = await renderSlider();
  fireEvent(track, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
