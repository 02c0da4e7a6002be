export function PurchaseDetailScreen() {
  return null;
}
