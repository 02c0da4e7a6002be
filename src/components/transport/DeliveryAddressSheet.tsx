export function DeliveryAddressSheet(_: { isOpen: boolean; onClose: () => void }) {
  return null;
}
