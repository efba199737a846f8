export type RowVisibility = "above" | "below" | "partial" | "full";

type VerticalRange = { y: number; height: number };

export function getRowVisibility(row: VerticalRange, viewport: VerticalRange): RowVisibility {
  const rowBottom = row.y + row.height;
  const viewportBottom = viewport.y + viewport.height;
  if (rowBottom <= viewport.y) return "above";
  if (row.y >= viewportBottom) return "below";
  return row.y >= viewport.y && rowBottom <= viewportBottom ? "full" : "partial";
}
