import type { StartListening } from './store';

export function startLanguageListeners(_: StartListening): void {}
