export function AuctionDetailScreen() {
  return null;
}
