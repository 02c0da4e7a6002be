export function TransportBookingScreen() {
  return null;
}
