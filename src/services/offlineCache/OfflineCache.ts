import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as s from 'superstruct';

export const MAX_ENTRY_COUNT = 400;
export const MAX_TOTAL_LENGTH = 3_000_000;
// Android cannot read a row of more than 2 MB.
const MAX_ENTRY_LENGTH = 400_000;

const storedEntrySchema = s.type({
  userId: s.string(),
  appVersion: s.string(),
  savedAtMs: s.number(),
  data: s.unknown(),
});

export interface CacheEntry {
  savedAtMs: number;
  data: unknown;
}

function parseEntry(text: string): s.Infer<typeof storedEntrySchema> | undefined {
  try {
    return storedEntrySchema.create(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The app works without the stored copy, so a full or failing disk is not reported. */
function ignoreStorageError(): void {}

/** One user's responses, held in memory and written through to the phone's storage. */
export class OfflineCache {
  private readonly storage = createAsyncStorage('offline-cache');
  /** In the order of saving, so the first entry is evicted first. */
  private readonly entries = new Map<string, CacheEntry & { length: number }>();
  private totalLength = 0;

  constructor(private readonly appVersion: string) {}

  /** Reads the entries of `userId`, and deletes corrupt ones and those of another user or app version. */
  async load(userId: string): Promise<void> {
    try {
      const textByKey = await this.storage.getMany(await this.storage.getAllKeys());
      const validEntries = [];
      for (const [key, text] of Object.entries(textByKey)) {
        const entry = parseEntry(text ?? '');
        if (text && entry?.userId === userId && entry.appVersion === this.appVersion) {
          validEntries.push({ key, entry, length: text.length });
        } else {
          this.removeEntry(key);
        }
      }
      validEntries.sort((first, second) => first.entry.savedAtMs - second.entry.savedAtMs);
      validEntries.forEach(({ key, entry, length }) => this.addEntry(key, entry, length));
    } catch {
      this.clear();
    }
  }

  getEntry(key: string): CacheEntry | undefined {
    return this.entries.get(key);
  }

  saveEntry(userId: string, key: string, entry: CacheEntry): void {
    const text = JSON.stringify({ userId, appVersion: this.appVersion, ...entry });
    if (text.length > MAX_ENTRY_LENGTH) {
      this.removeEntry(key);
      return;
    }
    this.storage.setItem(key, text).catch(ignoreStorageError);
    this.addEntry(key, entry, text.length);
  }

  removeEntry(key: string): void {
    this.removeFromMemory(key);
    this.storage.removeItem(key).catch(ignoreStorageError);
  }

  clear(): void {
    this.entries.clear();
    this.totalLength = 0;
    this.storage.clear().catch(ignoreStorageError);
  }

  private addEntry(key: string, { savedAtMs, data }: CacheEntry, length: number): void {
    this.removeFromMemory(key);
    this.entries.set(key, { savedAtMs, data, length });
    this.totalLength += length;
    for (const oldestKey of this.entries.keys()) {
      if (this.entries.size <= MAX_ENTRY_COUNT && this.totalLength <= MAX_TOTAL_LENGTH) {
        return;
      }
      this.removeEntry(oldestKey);
    }
  }

  private removeFromMemory(key: string): void {
    this.totalLength -= this.entries.get(key)?.length ?? 0;
    this.entries.delete(key);
  }
}
