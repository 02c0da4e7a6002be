export function useSavedSearchCount(): number | undefined {
  return undefined;
}
