/** Counts code points after trimming, as the API does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
