import type { StartListening } from './store';

export function startBidListeners(_: StartListening): void {}
