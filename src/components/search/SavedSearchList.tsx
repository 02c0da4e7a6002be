export function SavedSearchList() {
  return null;
}
