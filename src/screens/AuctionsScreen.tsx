export function AuctionsScreen() {
  return null;
}
