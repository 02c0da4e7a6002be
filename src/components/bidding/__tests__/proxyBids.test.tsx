import { fireEvent, screen } from '@testing-library/react-native';
import { buildLeadingVehicle, buildOutbidVehicle } from '../../../../dev/fakes/bidRecords';
import { FakeApiError } from '../../../../dev/fakes/FakeApi';
import { pressButton, renderVehicle } from '../../../../dev/testing/bidding';
import { advanceTime } from '../../../../dev/testing/renderApp';

const PROXY_PATH = '/vehicles/{vehicle_id}/proxy-bid';
const PROXY_URL = '/vehicles/vehicle-1/proxy-bid';

async function confirmMaximum(text: string) {
  fireEvent.changeText(screen.getByLabelText('Maximum amount'), text);
  await pressButton(/^Review maximum/);
  await pressButton(/^Set binding maximum/);
}

async function confirmFirstMaximum(text: string) {
  await pressButton('Bid €8,100');
  fireEvent.press(screen.getByRole('tab', { name: 'Bid up to' }));
  await confirmMaximum(text);
}

async function confirmCancellation() {
  await pressButton(/Change/);
  await pressButton('Cancel maximum bid');
  await pressButton('Stop automatic bids');
}

function loseResponse(): never {
  throw new Error('The response is lost');
}

test('sets a maximum from the bid sheet', async () => {
  const { api } = await renderVehicle();
  api.on('put', PROXY_PATH, ({ body }) => ({
    vehicle: buildLeadingVehicle({ proxyBidEur: body.amountEur }),
  }));
  await confirmFirstMaximum('8.550');
  expect(screen.getByText('Volkswagen Golf · We will bid for you up to €8,550.')).toBeOnTheScreen();
});

test('says so when the maximum is passed at once', async () => {
  const { api } = await renderVehicle();
  api.on('put', PROXY_PATH, () => ({ vehicle: buildOutbidVehicle() }));
  await confirmFirstMaximum('8400');
  expect(screen.getByText('Your maximum is not enough to lead')).toBeVisible();
});

test('starts a change from the current maximum', async () => {
  await renderVehicle(buildLeadingVehicle({ proxyBidEur: 9777 }));
  await pressButton(/Change/);
  expect(screen.getByLabelText('Maximum amount')).toHaveDisplayValue('€9,777');
});

test('warns when the maximum cannot answer another bid', async () => {
  await renderVehicle(buildLeadingVehicle({ proxyBidEur: 8299 }));
  expect(screen.getByText('Too low to answer another bid')).toBeVisible();
});

test('cancels a maximum', async () => {
  const { api } = await renderVehicle(buildLeadingVehicle({ proxyBidEur: 9777 }));
  api.on('delete', PROXY_PATH, () => ({ vehicle: buildLeadingVehicle({ version: 4 }) }));
  await confirmCancellation();
  await advanceTime(400);
  expect(screen.getByRole('button', { name: /Set maximum bid/ })).toBeEnabled();
});

test('finds a maximum whose response was lost, without sending it again', async () => {
  const { api } = await renderVehicle();
  api.on('put', PROXY_PATH, loseResponse);
  await confirmFirstMaximum('9777');
  api.on('get', '/vehicles/{vehicle_id}', () => buildLeadingVehicle({ proxyBidEur: 9777 }));
  await advanceTime(1500);
  expect(screen.getByText('Maximum set. You lead at €8,100.')).toBeOnTheScreen();
  expect(api.findRequests('put', PROXY_URL)).toHaveLength(1);
});

test('reports a cancellation that never arrived', async () => {
  const { api } = await renderVehicle(buildLeadingVehicle({ proxyBidEur: 9777 }));
  api.on('delete', PROXY_PATH, loseResponse);
  await confirmCancellation();
  await advanceTime(17_000);
  expect(screen.getByText(/Your maximum bid still applies/)).toBeVisible();
});

test('reports a maximum as set when only its repetition by the network was refused', async () => {
  const { api } = await renderVehicle();
  api.on('put', PROXY_PATH, () => {
    throw new FakeApiError(409, 'bid_below_minimum', { vehicle: buildLeadingVehicle({ proxyBidEur: 8100 }) });
  });
  await confirmFirstMaximum('8100');
  expect(screen.getByText('Maximum set. You lead at €8,100.')).toBeOnTheScreen();
});

test('asks for notification permission after a first maximum', async () => {
  const { api, services } = await renderVehicle();
  services.push.permission = 'undetermined';
  api.on('put', PROXY_PATH, () => ({ vehicle: buildLeadingVehicle({ proxyBidEur: 9777 }) }));
  await confirmFirstMaximum('9777');
  expect(services.push.permissionRequestCount).toBe(1);
});

test('names the maximum that still applies when a lower one never arrived', async () => {
  const { api } = await renderVehicle(buildLeadingVehicle({ proxyBidEur: 9777 }));
  api.on('put', PROXY_PATH, loseResponse);
  await pressButton(/Change/);
  await confirmMaximum('8500');
  await advanceTime(17_000);
  expect(screen.getByText(/Your maximum of €9,777 still applies/)).toBeVisible();
});
