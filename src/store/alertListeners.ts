import type { StartListening } from './store';

export function startAlertListeners(_: StartListening): void {}
