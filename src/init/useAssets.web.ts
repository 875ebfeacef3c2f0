/** A page waits for the data or its preview, but not for fonts. */
export function useAssets(isOpening: boolean): boolean {
  return !isOpening;
}
