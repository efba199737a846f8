jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./bottomSheetDouble"));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
// Drawings are decorative, and their shapes would be most of the elements that a screen renders.
jest.mock("react-native-svg", () => ({
  ...jest.requireActual("react-native-svg"),
  __esModule: true,
  default: () => null,
  Svg: () => null,
}));
