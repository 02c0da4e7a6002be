import AsyncStorage from '@react-native-async-storage/async-storage';
import * as s from 'superstruct';

const recentQueriesSchema = s.array(s.string());

function buildKey(userId: string): string {
  return `recentQueries:${userId}`;
}

/** Unreadable data gives an empty list. */
export async function loadRecentQueries(userId: string): Promise<string[]> {
  try {
    return recentQueriesSchema.create(JSON.parse((await AsyncStorage.getItem(buildKey(userId))) ?? '[]'));
  } catch {
    return [];
  }
}

export async function saveRecentQueries(userId: string, queries: string[]): Promise<void> {
  try {
    await AsyncStorage.setItem(buildKey(userId), JSON.stringify(queries));
  } catch (error) {
    console.warn('Recent queries were not saved', error);
  }
}
