export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  onChange(handler: (isEnabled: boolean) => void): () => void;
}
