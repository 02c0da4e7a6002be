import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import * as s from 'superstruct';

const pendingBidSchema = s.type({
  id: s.string(),
  kind: s.enums(['bid', 'proxyBid', 'proxyCancellation']),
  amountEur: s.number(),
  vehicleId: s.string(),
  vehicleName: s.string(),
  sentAtMs: s.number(),
  expiresAt: s.string(),
});

/** A request whose outcome is not yet known. It is stored to be checked, never to be sent again. */
export type PendingBid = s.Infer<typeof pendingBidSchema>;
export type BidKind = PendingBid['kind'];

function openStorage(): AsyncStorage {
  return createAsyncStorage('pending-bids');
}

export function savePendingBid(userId: string, pendingBid: PendingBid): Promise<void> {
  return openStorage().setItem(`${userId}:${pendingBid.id}`, JSON.stringify(pendingBid));
}

export function removePendingBid(userId: string, pendingBid: PendingBid): Promise<void> {
  return openStorage().removeItem(`${userId}:${pendingBid.id}`);
}

export async function loadPendingBids(userId: string): Promise<PendingBid[]> {
  const storage = openStorage();
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(`${userId}:`));
  return Object.values(await storage.getMany(keys)).flatMap(text => {
    try {
      return [pendingBidSchema.create(JSON.parse(text ?? ''))];
    } catch {
      return [];
    }
  });
}
