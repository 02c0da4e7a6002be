import axios from 'axios';
import { FakeApi } from '../../../../dev/fakes/FakeApi';
import { getServerTimeMs, synchronizeServerClock } from '../serverClock';

const sleep = (durationMs: number) => new Promise<void>(resolve => setTimeout(resolve, durationMs));

/** Returns by how much the app's estimate of the server's time is wrong after one measurement. */
async function measureErrorMs({ serverOffsetMs = 0, requestDelayMs = 0, responseDelayMs = 0 }) {
  const api = new FakeApi().on('get', '/health', async () => {
    await sleep(requestDelayMs);
    const serverTime = new Date(Date.now() + serverOffsetMs).toISOString();
    await sleep(responseDelayMs);
    return { serverTime };
  });
  const measurement = synchronizeServerClock(axios.create({ adapter: api.adapter }));
  await jest.runAllTimersAsync();
  await measurement;
  return Math.abs(getServerTimeMs() - (Date.now() + serverOffsetMs));
}

beforeEach(() => measureErrorMs({}));

test('the offset is corrected by half the round trip', async () => {
  expect(await measureErrorMs({ serverOffsetMs: 600_000, requestDelayMs: 400, responseDelayMs: 400 })).toBe(
    0,
  );
});

test('a slow response does not spoil a correct offset', async () => {
  expect(await measureErrorMs({ requestDelayMs: 7000, responseDelayMs: 100 })).toBeLessThanOrEqual(1);
});

test('a slow response corrects an offset that it proves wrong', async () => {
  expect(await measureErrorMs({ serverOffsetMs: 600_000, requestDelayMs: 7000, responseDelayMs: 100 })).toBe(
    100,
  );
});
