import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createId } from '../../utils/createId';

const TOKEN_KEY = 'deviceToken';
const storage = createAsyncStorage('push');

/** No vendor issues a token, so the app creates one. Keeping it leaves no gap in delivery at launch. */
export async function loadDeviceToken(): Promise<string> {
  const token = (await storage.getItem(TOKEN_KEY)) ?? createId();
  await storage.setItem(TOKEN_KEY, token);
  return token;
}

export function clearDeviceToken(): Promise<void> {
  return storage.removeItem(TOKEN_KEY);
}
