// A native modal covers everything else that the app draws, and iOS presents only one at a time.
const openModals = new Set<{ close: () => void }>();
const listeners = new Set<() => void>();

/** Counts a modal as open until the returned function is called. */
export function registerOpenModal(close: () => void): () => void {
  const modal = { close };
  openModals.add(modal);
  listeners.forEach(notify => notify());
  return () => {
    openModals.delete(modal);
    listeners.forEach(notify => notify());
  };
}

export function isModalOpen(): boolean {
  return openModals.size > 0;
}

export function closeOpenModals(): void {
  openModals.forEach(({ close }) => close());
}

export function subscribeToOpenModals(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
