/**
 * On a phone a covered screen keeps its layout. In a browser React Navigation removes it with
 * `display: none`, so FlashList measures each row as 0 high and then renders the whole list.
 */
export function keepHiddenScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent = `
    #root div[aria-hidden="true"][style*="display: none"] {
      display: flex !important;
      visibility: hidden;
    }`;
  document.head.append(style);
}
