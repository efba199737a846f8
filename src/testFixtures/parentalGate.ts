import { screen } from "@testing-library/react-native";

const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX"];

/** The digits of the English gate, in reading order. */
export async function readGateDigits() {
  const [numerals] = (await screen.findByRole("note")).children;
  return numerals.split(" · ").map((numeral) => ROMAN_NUMERALS.indexOf(numeral) + 1);
}

export async function enterGateDigits(user, digits) {
  for (const digit of digits) await user.press(screen.getByRole("button", { name: `${digit}` }));
}

export async function passParentalGate(user) {
  await enterGateDigits(user, (await readGateDigits()).reverse());
}
