/**
 * On a phone a touch belongs to the view where it began. A browser instead clicks whatever is under
 * the finger when it lifts, which after a long-press is the popup that has just opened.
 */
export function preventClickThrough(): void {
  document.addEventListener("touchend", (event) => {
    const touch = event.changedTouches[0];
    const modal =
      touch && document.elementFromPoint(touch.clientX, touch.clientY)?.closest("[aria-modal]");
    if (modal && !event.composedPath().includes(modal)) event.preventDefault();
  });
}
