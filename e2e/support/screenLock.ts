import type { Page } from "@playwright/test";

/** A browser reports a locked screen as a hidden document. */
export function setScreenLocked(page: Page, isLocked: boolean): Promise<void> {
  return page.evaluate((isHidden) => {
    const value = isHidden ? "hidden" : "visible";
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, isLocked);
}
