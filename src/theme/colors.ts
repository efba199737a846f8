export type UnitColors = {
  /** Buttons, progress and icons on a card. */
  main: string;
  onMain: string;
  /** The background of a cover or of the playing sentence. */
  soft: string;
  /** Text and line art on `soft`. */
  strong: string;
  /** A mid-tone fill for covers and charts. */
  tint: string;
  /** The lightest fill of a cover. */
  paper: string;
  /** The background of the player, whose controls are `Colors.onPlayer` in both themes. */
  player: string;
  playerTrack: string;
};

export const lightColors = {
  canvas: "#F6F4EF",
  card: "#FFFFFF",
  /** A recessed area inside a card. */
  inset: "#F6F4EF",
  /** The selected segment, raised from a `divider` track. */
  raised: "#FFFFFF",
  divider: "#E9E6DF",
  outline: "#D5D0C5",
  text: "#23201A",
  secondaryText: "#6B665C",
  brand: "#FFC933",
  brandSoft: "#FFF3CC",
  brandStrong: "#8A5A00",
  brandOutline: "#B97800",
  onBrand: "#23201A",
  inverse: "#23201A",
  onInverse: "#FFFFFF",
  inverseAccent: "#FFC933",
  onPlayer: "#FFFFFF",
  newWord: "#B93A06",
  correct: "#1F7A5C",
  correctSoft: "#E6F5ED",
  wrong: "#B42318",
  wrongSoft: "#FDE7E4",
  onStatus: "#FFFFFF",
  scrim: "#23201A73",
  shadow: "#23201A1F",
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  canvas: "#16140F",
  card: "#23201A",
  inset: "#2F2B23",
  raised: "#575142",
  divider: "#37332A",
  outline: "#575142",
  text: "#F6F4EF",
  secondaryText: "#B5AFA2",
  brand: "#FFC933",
  brandSoft: "#3D3210",
  brandStrong: "#FFD866",
  brandOutline: "#FFC933",
  onBrand: "#23201A",
  inverse: "#F6F4EF",
  onInverse: "#23201A",
  inverseAccent: "#8A5A00",
  onPlayer: "#FFFFFF",
  newWord: "#FFA070",
  correct: "#6BD1A8",
  correctSoft: "#17352A",
  wrong: "#FF9A8F",
  wrongSoft: "#44201B",
  onStatus: "#16140F",
  scrim: "#000000A6",
  shadow: "#00000080",
};

/** One hue, from its lightest shade to its darkest. */
type Hue = Record<100 | 200 | 300 | 500 | 700 | 900, string>;

const UNIT_HUES: Hue[] = [
  {
    100: "#DDF1E7",
    200: "#8FD2B3",
    300: "#6BC9A1",
    500: "#1F7A5C",
    700: "#14553F",
    900: "#18352A",
  },
  {
    100: "#E2E7FA",
    200: "#A3B2F0",
    300: "#9AABF5",
    500: "#3F5BC4",
    700: "#2B3F8F",
    900: "#232B4D",
  },
  {
    100: "#D9EFF5",
    200: "#8CCDE0",
    300: "#69C2DB",
    500: "#0B7391",
    700: "#074F64",
    900: "#13333D",
  },
  {
    100: "#EEE3F8",
    200: "#CBA9EA",
    300: "#C6A0EB",
    500: "#8347B5",
    700: "#5C2F82",
    900: "#352647",
  },
  {
    100: "#F9E2ED",
    200: "#EDA5C8",
    300: "#EE98C2",
    500: "#A3336B",
    700: "#74214B",
    900: "#432233",
  },
];

export const lightUnitColors = UNIT_HUES.map((hue): UnitColors => ({
  main: hue[500],
  onMain: lightColors.card,
  soft: hue[100],
  strong: hue[700],
  tint: hue[200],
  paper: lightColors.card,
  player: hue[500],
  playerTrack: hue[700],
}));

export const darkUnitColors = UNIT_HUES.map((hue): UnitColors => ({
  main: hue[300],
  onMain: darkColors.canvas,
  soft: hue[900],
  strong: hue[100],
  tint: hue[500],
  paper: hue[700],
  player: hue[700],
  playerTrack: hue[900],
}));
