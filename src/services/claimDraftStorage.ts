import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import mapValues from 'lodash-es/mapValues';
import { Image } from 'react-native';
import * as s from 'superstruct';
import { CLAIM_CATEGORIES } from '../constants/claims';
import type { LocalPhoto } from './photoPicker/types';

const claimDraftSchema = s.type({
  /** The claim's id. Every attempt sends the same one, so a retry stores one claim. */
  id: s.string(),
  category: s.enums(['', ...CLAIM_CATEGORIES] as const),
  description: s.string(),
  photos: s.array(s.type({ uri: s.string(), name: s.string(), type: s.string() })),
});
const storedDraftsSchema = s.record(s.string(), claimDraftSchema);

export type ClaimDraft = s.Infer<typeof claimDraftSchema>;
export type DraftsByPurchaseId = Record<string, ClaimDraft | undefined>;

function openStorage(): AsyncStorage {
  return createAsyncStorage('claim-drafts');
}

/** The draft also stays in memory, so a full or failing disk is not reported. */
function ignoreStorageError(): void {}

function isPhotoReadable({ uri }: LocalPhoto): Promise<boolean> {
  return new Promise(resolve =>
    Image.getSize(
      uri,
      () => resolve(true),
      () => resolve(false),
    ),
  );
}

/** Photos are temporary files, which the system may delete. A missing file would fail every upload. */
async function filterReadablePhotos(photos: LocalPhoto[]): Promise<LocalPhoto[]> {
  const isReadable = await Promise.all(photos.map(isPhotoReadable));
  return photos.filter((_, index) => isReadable[index]);
}

/** Unreadable data gives no drafts. */
export async function loadClaimDrafts(userId: string): Promise<DraftsByPurchaseId> {
  try {
    const drafts = storedDraftsSchema.create(JSON.parse((await openStorage().getItem(userId)) ?? '{}'));
    for (const draft of Object.values(drafts)) {
      draft.photos = await filterReadablePhotos(draft.photos);
    }
    return drafts;
  } catch {
    return {};
  }
}

/** `JSON.stringify` leaves out the inherited properties that a `LocalPhoto` may have. */
function copyPhoto({ uri, name, type }: LocalPhoto): LocalPhoto {
  return { uri, name, type };
}

export function saveClaimDrafts(userId: string, drafts: DraftsByPurchaseId): Promise<void> {
  const storedDrafts = mapValues(drafts, draft => draft && { ...draft, photos: draft.photos.map(copyPhoto) });
  return openStorage().setItem(userId, JSON.stringify(storedDrafts)).catch(ignoreStorageError);
}

export function clearClaimDrafts(): Promise<void> {
  return openStorage().clear().catch(ignoreStorageError);
}
