import type { PurchaseResponse } from '../../services/api/schema';

export function TransportBookingCard(_: { purchase: PurchaseResponse }) {
  return null;
}
