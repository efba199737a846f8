import { screen } from "@testing-library/react-native";

import { renderWithServices } from "@/src/testFixtures/renderWithServices";

import { AccentPhonetics } from "../AccentPhonetics";

const CLASS = { phonetic: "klɑːs", phoneticUs: "klæs", audioKey: "word_class", isRecorded: false };

test.each([
  { name: "a synthetic voice", pronunciation: CLASS, markCount: 1 },
  { name: "a recording", pronunciation: { ...CLASS, isRecorded: true }, markCount: 0 },
  { name: "equal accents", pronunciation: { ...CLASS, phoneticUs: null }, markCount: 0 },
])("marks $markCount accent for $name", async ({ pronunciation, markCount }) => {
  await renderWithServices(<AccentPhonetics pronunciation={pronunciation} />);

  expect(screen.queryAllByRole("img", { name: "The accent you hear" })).toHaveLength(markCount);
});
