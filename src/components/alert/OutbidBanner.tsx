export function OutbidBanner() {
  return null;
}
