import type { TextStyle } from "react-native";

// The fonts are embedded by app.json. Chinese glyphs come from the system font.
const TEXT_FONT = "Nunito";
const PHONETIC_FONT = "Andika";

/** Beyond this, system font scaling pushes the controls of a small phone off the screen. */
export const MAX_FONT_SCALE = 1.6;

/** For text that is already large, or sits in a control whose width is fixed by the screen. */
export const REDUCED_MAX_FONT_SCALE = 1.25;

export const typography = {
  hero: { fontFamily: TEXT_FONT, fontWeight: "800", fontSize: 40, lineHeight: 52 },
  display: { fontFamily: TEXT_FONT, fontWeight: "800", fontSize: 28, lineHeight: 38 },
  title: { fontFamily: TEXT_FONT, fontWeight: "800", fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: TEXT_FONT, fontWeight: "800", fontSize: 17, lineHeight: 24 },
  body: { fontFamily: TEXT_FONT, fontWeight: "500", fontSize: 16, lineHeight: 24 },
  label: { fontFamily: TEXT_FONT, fontWeight: "700", fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: TEXT_FONT, fontWeight: "500", fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: TEXT_FONT, fontWeight: "700", fontSize: 12, lineHeight: 17 },
  phonetic: { fontFamily: PHONETIC_FONT, fontWeight: "400", fontSize: 16, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
