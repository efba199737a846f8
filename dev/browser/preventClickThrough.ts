const MAX_CLICK_DISTANCE = 12;

/** A browser sends a click at the end of two gestures that are not presses on a phone. */
export function preventClickThrough(): void {
  // After a long-press on a sentence, the click would land on the popup that it opened.
  document.addEventListener("touchend", (event) => {
    const isOnSentence = event.target instanceof Element && event.target.closest("[aria-current]");
    if (isOnSentence && event.cancelable) event.preventDefault();
  });

  // A mouse drag ends with a click on the row or sheet that moved with the pointer.
  let start = { x: 0, y: 0 };
  document.addEventListener("pointerdown", ({ x, y }) => (start = { x, y }), { capture: true });
  document.addEventListener(
    "click",
    (event) => {
      const isFromMouse = event.pointerType === "mouse";
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isFromMouse && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
