export function AlertBellButton() {
  return null;
}
