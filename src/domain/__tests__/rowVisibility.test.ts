import { getRowVisibility } from "../rowVisibility";

test.each([
  [50, "above"],
  [80, "partial"],
  [100, "full"],
  [450, "full"],
  [480, "partial"],
  [500, "below"],
])("classifies a row at y = %d as %s", (y, expected) => {
  expect(getRowVisibility({ y, height: 50 }, { y: 100, height: 400 })).toBe(expected);
});
