import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import noop from 'lodash-es/noop';
import * as s from 'superstruct';

const recentQueriesSchema = s.array(s.string());

function openStorage(): AsyncStorage {
  return createAsyncStorage('recent-queries');
}

/** Unreadable data gives an empty list. */
export async function loadRecentQueries(userId: string): Promise<string[]> {
  try {
    return recentQueriesSchema.create(JSON.parse((await openStorage().getItem(userId)) ?? '[]'));
  } catch {
    return [];
  }
}

/** The queries also stay in memory, so a full or failing disk is not reported. */
export function saveRecentQueries(userId: string, queries: string[]): Promise<void> {
  return openStorage().setItem(userId, JSON.stringify(queries)).catch(noop);
}
