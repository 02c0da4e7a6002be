export function useOutbidCount(): number {
  return 0;
}
