/** Illustration colours that are the same in the light and the dark theme. */
export const artColors = {
  ink: "#23201A",
  white: "#FFFFFF",
  yellow: "#FFC933",
  amber: "#F2A516",
  coral: "#F0706A",
  red: "#DE4537",
  green: "#5DB58F",
  blue: "#5B78DE",
  lightBlue: "#A5B4F0",
  teal: "#2793B0",
  purple: "#9A66C9",
  navy: "#3A4A7A",
  brown: "#9A6B45",
  skin: "#FFD9B8",
  skinShadow: "#F0B68E",
  blush: "#FBAE9B",
  mouth: "#A8412F",
  blackHair: "#2F2724",
  brownHair: "#4D342A",
  greyHair: "#96949B",
  whiteHair: "#F7F5F2",
} as const;

export const avatarBackgroundColors = {
  yellow: "#FFE9A3",
  pink: "#F9CFDF",
  blue: "#C9D4FA",
  green: "#BFE6D2",
  purple: "#E0CDF4",
  cyan: "#BCE3EE",
  lime: "#DCEBB4",
  slate: "#B5CBDD",
} as const;

export type OrioleColors = { branch: string; legs: string; plumage: string; symbol: string };

export const lightOrioleColors: OrioleColors = {
  branch: "#14553F",
  legs: artColors.ink,
  plumage: artColors.ink,
  symbol: "#3F5BC4",
};

export const darkOrioleColors: OrioleColors = {
  branch: "#3F9672",
  legs: "#B5AD9C",
  plumage: "#3B352A",
  symbol: artColors.lightBlue,
};
