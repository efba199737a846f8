export const READING_MODES = ["both", "en", "zh"] as const;
export type ReadingMode = (typeof READING_MODES)[number];

export const SPEEDS = [0.75, 1, 1.25] as const;
export type Speed = (typeof SPEEDS)[number];

export const PLAY_MODES = ["single", "singleLoop", "full", "fullLoop", "bookLoop"] as const;
export type PlayMode = (typeof PLAY_MODES)[number];

export const TEXT_SIZES = ["small", "medium", "large", "extraLarge"] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

export const LANGUAGE_SETTINGS = ["system", "zh", "en"] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export type Settings = {
  readingMode: ReadingMode;
  speed: Speed;
  playMode: PlayMode;
  textSize: TextSize;
  language: LanguageSetting;
  unlocked: boolean;
  /** Maps a lessonId to the audioVersion on the device. */
  audioCache: Record<string, number>;
  isLookupHintDismissed: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  readingMode: "both",
  speed: 1,
  playMode: "full",
  textSize: "medium",
  language: "system",
  unlocked: false,
  audioCache: {},
  isLookupHintDismissed: false,
};

export function formatSpeed(speed: Speed): string {
  return `${speed === 1 ? "1.0" : speed}×`;
}
