export function SearchFieldButton() {
  return null;
}
