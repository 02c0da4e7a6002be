export function TransportCalculatorScreen() {
  return null;
}
