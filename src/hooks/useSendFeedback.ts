export function useSendFeedback(): () => Promise<void> {
  return async () => undefined;
}
