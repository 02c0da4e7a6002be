import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { buildClaim, buildPurchase } from '../../../dev/fakes/purchaseRecords';
import { buildUser } from '../../../dev/fakes/records';
import { pressButton } from '../../../dev/testing/bidding';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';

const DESCRIPTION = buildClaim().description;
const CLAIMS_PATH = '/purchases/{purchase_id}/claims';

const buildPhotos = count =>
  Array.from({ length: count }, (_, index) => ({
    uri: `file:///${index}.jpg`,
    name: 'a.jpg',
    type: 'image/jpeg',
  }));
const getSentForms = api => api.findRequests('post', '/purchases/vehicle-1/claims').map(({ body }) => body);
const getDescription = () => screen.getByLabelText('Description');

function openPurchase({ handleClaim = ({ body }) => buildClaim({ id: body.getAll('id')[0] }), user } = {}) {
  const api = createFakeApi()
    .on('get', '/purchases/{purchase_id}', () => buildPurchase())
    .on('get', CLAIMS_PATH, () => ({ items: [], nextCursor: null }))
    .on('post', CLAIMS_PATH, handleClaim);
  return renderApp({ api, user, path: 'purchases/vehicle-1' });
}

async function openForm(handleClaim) {
  const app = await openPurchase({ handleClaim });
  await pressButton('Report a claim');
  return app;
}

async function fillForm(description = DESCRIPTION) {
  fireEvent.press(screen.getByRole('combobox', { name: 'What is the problem?' }));
  await advanceTime(500);
  fireEvent(screen.getByTestId('picker-wheel'), 'valueChange', 'damage');
  await pressButton('Done');
  fireEvent.changeText(getDescription(), description);
}

async function pickPhotos(services, count) {
  services.photoPicker.result = { status: 'picked', photos: buildPhotos(count) };
  await pressButton('Gallery');
}

function rejectWith(error) {
  return () => Promise.reject(error);
}

test('sends the claim and returns to the purchase', async () => {
  const { api } = await openForm();
  await fillForm(` ${DESCRIPTION}\n`);
  await pressButton('Submit claim');
  const [form] = getSentForms(api);
  expect([form.getAll('category'), form.getAll('description')]).toEqual([['damage'], [DESCRIPTION]]);
  expect(screen.getByText('Claim submitted')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Report a claim' })).toBeVisible();
});

test('asks for a category', async () => {
  const { api } = await openForm();
  fireEvent.changeText(getDescription(), DESCRIPTION);
  await pressButton('Submit claim');
  expect(screen.getByText('Choose what the claim is about.')).toBeVisible();
  expect(getSentForms(api)).toHaveLength(0);
});

test.each([
  ['19 / 2,000', ` ${'🚗'.repeat(19)} `],
  ['2,001 / 2,000', 'x'.repeat(2001)],
])('sends no description of %s characters', async (expectedCounter, description) => {
  const { api } = await openForm();
  await fillForm(description);
  await pressButton('Submit claim');
  expect(screen.getByText(expectedCounter)).toBeVisible();
  expect(getSentForms(api)).toHaveLength(0);
});

test('takes at most ten photos', async () => {
  const { services } = await openForm();
  await pickPhotos(services, 12);
  expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(10);
  expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
});

async function takePhoto() {
  await pressButton('Camera');
  fireEvent(screen.getByTestId('viewfinder'), 'layout');
  await pressButton('Take photo');
}

test('closes the camera at the tenth photo', async () => {
  const { services } = await openForm();
  services.camera.capturePhoto = async () => buildPhotos(1)[0];
  await pickPhotos(services, 9);
  await takePhoto();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  expect(screen.getByText('10 / 10')).toBeVisible();
});

test('explains a failed shot', async () => {
  const { services } = await openForm();
  services.camera.capturePhoto = rejectWith(new Error('disk full'));
  await takePhoto();
  expect(screen.getByText('The photo could not be taken. Try again.')).toBeVisible();
});

test.each(['Camera', 'Gallery'])('accepts text when permission for %s is denied', async source => {
  const { api, services } = await openForm();
  services.camera.access = 'denied';
  services.photoPicker.result = { status: 'denied' };
  await pressButton(source);
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await fillForm();
  await pressButton('Submit claim');
  expect(getSentForms(api)).toHaveLength(1);
});

test('names the photo that was refused', async () => {
  const fields = [{ field: 'photos.1', message: '' }];
  const { services } = await openForm(rejectWith(new FakeApiError(413, 'payload_too_large', { fields })));
  await fillForm();
  await pickPhotos(services, 2);
  await pressButton('Submit claim');
  expect(screen.getByText(/^Photo 2 is over 15 MB/)).toBeVisible();
});

test('retries a failed upload with the same id and photos', async () => {
  const { api, services } = await openForm(rejectWith(new Error('lost response')));
  await fillForm();
  await pickPhotos(services, 2);
  await pressButton('Submit claim');
  await advanceTime(10_000);
  await pressButton('Submit claim');
  const [firstForm, secondForm] = getSentForms(api);
  expect(secondForm.getAll('id')).toEqual(firstForm.getAll('id'));
  expect(secondForm.getAll('photos')).toHaveLength(2);
});

describe('when the claim is stored but its response is lost', () => {
  function listSentClaim(api) {
    const buildSentClaim = form => buildClaim({ id: form.getAll('id')[0] });
    api.on('get', CLAIMS_PATH, () => ({ items: getSentForms(api).map(buildSentClaim), nextCursor: null }));
  }

  test('the form closes without a second upload', async () => {
    const { api } = await openForm(rejectWith(new Error('lost response')));
    listSentClaim(api);
    await fillForm();
    await pressButton('Submit claim');
    expect(screen.getByText('Claim submitted')).toBeVisible();
    expect(screen.queryByLabelText('Description')).toBeNull();
    expect(getSentForms(api)).toHaveLength(1);
  });

  test('the form closes once the connection returns', async () => {
    const { api } = await openForm();
    listSentClaim(api);
    await fillForm();
    api.mode = 'down';
    await pressButton('Submit claim');
    expect(getDescription()).toHaveDisplayValue(DESCRIPTION);
    api.mode = 'normal';
    await advanceTime(10_000);
    expect(screen.queryByLabelText('Description')).toBeNull();
  });
});

test('says when a retry returned an earlier version', async () => {
  await openForm();
  await fillForm('A description that was edited after the first attempt.');
  await pressButton('Submit claim');
  expect(screen.getByText(/your later changes are not in it/)).toBeVisible();
});

test('shows the progress of an upload, which can be cancelled', async () => {
  await openForm(() => new Promise(() => {}));
  await fillForm();
  await pressButton('Submit claim');
  expect(screen.getByRole('progressbar', { name: 'Sending your claim…' })).toBeVisible();
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Submit claim' })).toBeEnabled();
});

test('shows the sent share of an upload', async () => {
  const { api } = await openForm(() => new Promise(() => {}));
  await fillForm();
  await pressButton('Submit claim');
  act(() => api.findRequests('post', '/purchases/vehicle-1/claims')[0].onUploadProgress({ progress: 0.456 }));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 45 });
});

test('keeps the draft when the user leaves the form', async () => {
  await openForm();
  await fillForm();
  await pressButton('Back');
  await pressButton('Continue your claim');
  expect(getDescription()).toHaveDisplayValue(DESCRIPTION);
});

test('keeps the draft when the session expires', async () => {
  const { api } = await openForm(rejectWith(new FakeApiError(401, 'invalid_token')));
  api.on('post', '/auth/sign-in', () => ({ accessToken: 'new-token', user: buildUser() }));
  await fillForm();
  await pressButton('Submit claim');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await pressButton('Sign in');
  expect(getDescription()).toHaveDisplayValue(DESCRIPTION);
});

describe('after a restart', () => {
  async function restartApp(options) {
    screen.unmount();
    return openPurchase(options);
  }

  test('the draft has its text', async () => {
    await openForm();
    await fillForm();
    await restartApp();
    await pressButton('Continue your claim');
    expect(getDescription()).toHaveDisplayValue(DESCRIPTION);
  });

  test('a retry has the id of the failed upload', async () => {
    const firstApp = await openForm(rejectWith(new Error('lost response')));
    await fillForm();
    await pressButton('Submit claim');
    const { api } = await restartApp();
    await pressButton('Continue your claim');
    await pressButton('Submit claim');
    expect(getSentForms(api)[0].getAll('id')).toEqual(getSentForms(firstApp.api)[0].getAll('id'));
  });

  test('the draft has the photos whose files still exist', async () => {
    const [deletedPhoto] = buildPhotos(1);
    jest
      .spyOn(Image, 'getSize')
      .mockImplementation((uri, onSize, onError) => (uri === deletedPhoto.uri ? onError() : onSize(4, 3)));
    const { services } = await openForm();
    await fillForm();
    await pickPhotos(services, 3);
    const { api } = await restartApp();
    await pressButton('Continue your claim');
    await pressButton('Submit claim');
    expect(getSentForms(api)[0].getAll('photos')).toHaveLength(2);
  });

  test('a submitted claim leaves no draft', async () => {
    await openForm();
    await fillForm();
    await pressButton('Submit claim');
    await restartApp();
    expect(screen.getByRole('button', { name: 'Report a claim' })).toBeVisible();
  });

  test('another user has no draft', async () => {
    await openForm();
    await fillForm();
    await restartApp({ user: buildUser({ id: 'user-2' }) });
    expect(screen.getByRole('button', { name: 'Report a claim' })).toBeVisible();
  });

  test('a start without a session deletes the draft', async () => {
    const { services } = await openForm();
    await fillForm();
    await services.tokenStorage.clear();
    await restartApp({ user: null });
    await restartApp();
    expect(screen.getByRole('button', { name: 'Report a claim' })).toBeVisible();
  });
});
