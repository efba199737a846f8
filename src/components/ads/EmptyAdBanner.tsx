/** The banner of a build that has no ad vendor. */
export function EmptyAdBanner() {
  return null;
}
