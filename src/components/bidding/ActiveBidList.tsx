export function ActiveBidList() {
  return null;
}
