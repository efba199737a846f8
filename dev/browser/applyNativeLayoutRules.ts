const NATIVE_LAYOUT_RULES = `
  /* React Navigation removes a covered screen, so FlashList would measure each of its rows as
     0 high and render the whole list. On a phone the screen keeps its layout. */
  #root div[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    content-visibility: hidden;
  }

  /* A browser scrolls a hidden overflow to reveal an element, which displaces a sheet that is
     still sliding in. A native view only clips. */
  [aria-modal] div[style*="overflow: hidden"] {
    overflow: clip !important;
  }

  /* Gesture Handler sets "none" on a sentence, and loses its touchAction property on a re-render.
     On a phone a drag over a sentence scrolls the list. */
  [aria-current] {
    touch-action: pan-y !important;
  }`;

export function applyNativeLayoutRules(): void {
  const style = document.createElement("style");
  style.textContent = NATIVE_LAYOUT_RULES;
  document.head.append(style);
}
