/** The number of mounted components that show each lot, in the order of their last mount. */
const watcherCountById = new Map<string, number>();
const listeners = new Set<() => void>();

/** Keeps the lot's state current until the returned function is called. */
export function watchLot(lotId: string): () => void {
  const watcherCount = watcherCountById.get(lotId) ?? 0;
  watcherCountById.delete(lotId);
  watcherCountById.set(lotId, watcherCount + 1);
  listeners.forEach(notify => notify());
  return () => {
    const remainingCount = (watcherCountById.get(lotId) ?? 1) - 1;
    if (remainingCount > 0) {
      watcherCountById.set(lotId, remainingCount);
    } else {
      watcherCountById.delete(lotId);
      listeners.forEach(notify => notify());
    }
  };
}

/** The most recently mounted lot comes first. */
export function getWatchedLotIds(): string[] {
  return [...watcherCountById.keys()].reverse();
}

export function subscribeToWatchedLots(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
