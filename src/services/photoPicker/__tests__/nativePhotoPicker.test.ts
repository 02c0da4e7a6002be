import { launchImageLibrary } from 'react-native-image-picker';
import { createNativePhotoPicker } from '../nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test.each([
  [
    { assets: [{ uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpeg', width: 4 }] },
    { status: 'picked', photos: [{ uri: 'file:///tmp/a.jpg', name: 'a.jpg', type: 'image/jpeg' }] },
  ],
  [{ didCancel: true }, { status: 'picked', photos: [] }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [{ errorCode: 'others' }, { status: 'failed' }],
])('converts the response %j', async (response, expectedResult) => {
  launchImageLibrary.mockResolvedValue(response);
  expect(await createNativePhotoPicker().pickPhotos(3)).toEqual(expectedResult);
});

test('limits the selection to maxCount photos', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await createNativePhotoPicker().pickPhotos(3);
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaType: 'photo', selectionLimit: 3 }),
  );
});
