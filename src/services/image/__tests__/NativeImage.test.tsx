import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeImage } from '../NativeImage';

const SOURCE = { uri: 'https://api.test/claims/1/photos/0', headers: { Authorization: 'Bearer token' } };

/** Returns the library's native view, which Jest renders as a host component. */
function renderImage(onError = jest.fn()) {
  render(<NativeImage {...SOURCE} resizeMode="contain" onError={onError} />);
  return screen.UNSAFE_getByType('FastImageView');
}

test('passes the address, headers and resize mode to the native view', () => {
  expect(renderImage().props).toMatchObject({ source: SOURCE, resizeMode: 'contain' });
});

test('reports a load error of the native view', () => {
  const onError = jest.fn();
  fireEvent(renderImage(onError), 'fastImageError');
  expect(onError).toHaveBeenCalledTimes(1);
});
