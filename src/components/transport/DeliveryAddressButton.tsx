export function DeliveryAddressButton() {
  return null;
}
