import { useEffect } from 'react';
import type { LotState } from '../services/api/schema';
import { watchLot } from '../services/realtime/watchedLots';
import { useAppSelector } from '../store/hooks';
import { getLotPhase, type LotPhase } from '../utils/lotPhase';
import { useServerClock } from './useServerClock';

/** Returns the newest state of the lot that `snapshot` came from. Read price, status and time from it. */
export function useLiveLot(snapshot: LotState): LotState {
  useEffect(() => watchLot(snapshot.id), [snapshot.id]);
  return useAppSelector(({ lots }) => {
    const stored = lots[snapshot.id];
    return stored && stored.version > snapshot.version ? stored : snapshot;
  });
}

export function useLotPhase(lot: LotState): LotPhase {
  return useServerClock(nowMs => getLotPhase(lot, nowMs));
}
