import type { ScreenReader } from '../../src/services/screenReader/types';

export class FakeScreenReader implements ScreenReader {
  private isRunning = false;
  private readonly handlers = new Set<(isEnabled: boolean) => void>();

  setEnabled(isEnabled: boolean): void {
    this.isRunning = isEnabled;
    this.handlers.forEach(handler => handler(isEnabled));
  }

  async isEnabled(): Promise<boolean> {
    return this.isRunning;
  }

  onChange(handler: (isEnabled: boolean) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }
}
