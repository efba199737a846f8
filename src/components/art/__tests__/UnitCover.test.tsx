import { render, screen } from "@testing-library/react-native";

import { UnitCover } from "@/src/components/art/UnitCover";
import { lightUnitColors } from "@/src/theme/colors";

jest.unmock("react-native-svg");

async function renderCoverTree(unitNumber) {
  await render(<UnitCover unitNumber={unitNumber} colors={lightUnitColors[0]} width={160} />);
  return JSON.stringify(screen.toJSON());
}

test("draws different covers for consecutive units", async () => {
  expect(await renderCoverTree(2)).not.toBe(await renderCoverTree(1));
});

test.each([
  [6, 1],
  [10, 5],
])("reuses for unit %i the cover of unit %i", async (unitNumber, expectedUnitNumber) => {
  expect(await renderCoverTree(unitNumber)).toBe(await renderCoverTree(expectedUnitNumber));
});
