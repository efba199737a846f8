import { groupTokensBySpace } from "../tokenGroups";

test("keeps punctuation on the line of its word", () => {
  const tokens = ["'", "It's ", "Mike's", ",", "' ", "she ", "said", "."].map((text) => ({
    surface: text.trim(),
    hasTrailingSpace: text.endsWith(" "),
  }));

  const groups = groupTokensBySpace(tokens);

  expect(groups.map((group) => group.map((token) => token.surface).join(""))).toEqual([
    "'It's",
    "Mike's,'",
    "she",
    "said.",
  ]);
});
