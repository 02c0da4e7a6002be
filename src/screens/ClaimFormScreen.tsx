export function ClaimFormScreen() {
  return null;
}
