import { screen } from "@testing-library/react-native";

import packageJson from "@/package.json";
import { getBundledBookSource } from "@/src/data/bundledBook";
import { loadLicences } from "@/src/data/loadLicences";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderWithServices } from "@/src/testFixtures/renderWithServices";

import { AboutScreen } from "../AboutScreen";
import { LicencesScreen } from "../LicencesScreen";

async function openAbout(infoOverrides) {
  const bundledSource = getBundledBookSource();
  const bookSource = { ...bundledSource, info: { ...bundledSource.info, ...infoOverrides } };
  const services = await createTestServices({ dependencies: { bookSource } });
  await renderWithServices(<AboutScreen />, services);
}

test.each([
  [{ syntheticCount: 24, recordedCount: 0 }, /^The lessons are read by a synthetic voice/],
  [{ syntheticCount: 0, recordedCount: 24 }, "The lessons are human recordings."],
  [{ syntheticCount: 20, recordedCount: 4 }, /human recording: 4\. .* synthetic voice: 20\./],
])("describes the voice of a book built with %j", async (lessonVoices, expectedText) => {
  await openAbout({ lessonVoices });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("shows the source that the book states", async () => {
  await openAbout({ sourceEn: "Licensed from Example Press." });

  expect(await screen.findByText("Licensed from Example Press.")).toBeOnTheScreen();
});

test("opens the text of a licence", async () => {
  const { user } = await renderWithServices(<LicencesScreen />);

  await user.press(await screen.findByRole("button", { name: /^Britfone/ }));

  expect(screen.getByText(/Jose Llarena/)).toBeOnTheScreen();
});

test("has a licence for every dependency (npm run licences:generate)", () => {
  const licensedNames = loadLicences().map((licence) => licence.name);

  expect(licensedNames).toEqual(expect.arrayContaining(Object.keys(packageJson.dependencies)));
});

test("has a licence for a package that only a dependency brings into the bundle", () => {
  expect(loadLicences().map((licence) => licence.name)).toContain("@react-navigation/core");
});
