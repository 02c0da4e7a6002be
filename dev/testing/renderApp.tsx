import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '../../App';
import type { UserResponse } from '../../src/services/api/schema';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeApi } from '../fakes/FakeApi';
import { buildUser } from '../fakes/records';

interface Options {
  api?: FakeApi;
  /** Null starts signed out. */
  user?: UserResponse | null;
  /** The deep link that opens the app, such as `vehicles/vehicle-1`. */
  path?: string;
  /** Runs before the first render. */
  configureServices?: (services: FakeServices) => void;
}

export function createFakeApi(): FakeApi {
  return new FakeApi()
    .on('get', '/health', () => ({ serverTime: new Date().toISOString() }))
    .on('get', '/vehicles/{vehicle_id}/clock', () => ({ serverTime: new Date().toISOString() }))
    .on('get', '/lots', () => ({ items: [] }));
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp({
  api = createFakeApi(),
  user = buildUser(),
  path,
  configureServices,
}: Options = {}) {
  const services = createFakeServices({ apiUrl: 'https://api.test', httpAdapter: api.adapter });
  configureServices?.(services);
  if (user) {
    await services.tokenStorage.save(JSON.stringify({ accessToken: 'token', user }));
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `lotlane://${path}` : null);
  const App = createApp(services);
  render(<App />);
  await advanceTime(100);
  await advanceTime(100);
  return { api, services, App };
}
