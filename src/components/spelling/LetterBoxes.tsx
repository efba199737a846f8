import { clamp } from "es-toolkit/math/clamp";
import { useWindowDimensions, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { splitIntoCells, type SpellingCell } from "@/src/domain/practice/spelling";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MAX_COLUMN_WIDTH, MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme } from "@/src/theme/useTheme";

const BOX_GAP = 3;
/** A phrase that needs narrower boxes than this wraps between its words. */
const MIN_BOX_WIDTH = 17;
const MAX_BOX_WIDTH = 48;

/** The letter of an empty or active box is a hint. */
export type LetterBox = {
  letter: string;
  state: "empty" | "active" | "filled" | "correct" | "wrong";
};

type Props = { text: string; getBox: (letterIndex: number) => LetterBox };

/** A box for each letter of `text`. Its spaces and punctuation are shown as they are. */
export function LetterBoxes({ text, getBox }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const rowWidth = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * spacing.lg;
  const parts = splitIntoCells(text);
  const boxWidth = getBoxWidth(parts, rowWidth);
  const fontSize = Math.min(28, boxWidth * 0.95);
  const size = { width: boxWidth, height: isCompact ? MIN_TOUCH_TARGET : 58 };
  const letterColors = {
    empty: colors.secondaryText,
    active: colors.secondaryText,
    filled: colors.text,
    correct: colors.text,
    wrong: colors.wrong,
  };

  function renderCell({ character, letterIndex }: SpellingCell, cellIndex: number) {
    const box = letterIndex === null ? null : getBox(letterIndex);
    const isHint = box?.state === "empty" || box?.state === "active";
    const isUpperCase = character !== character.toLowerCase();
    const letter = box?.letter ?? character;
    return (
      <View key={cellIndex} style={[styles.cell, size, box && [styles.box, styles[box.state]]]}>
        <Text
          variant={isHint ? "body" : "title"}
          allowFontScaling={false}
          color={letterColors[box?.state ?? "filled"]}
          style={{ fontSize, lineHeight: fontSize * 1.4 }}
        >
          {isUpperCase ? letter.toUpperCase() : letter}
        </Text>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.row}>
      {parts.map((cells, partIndex) => (
        <View key={partIndex} style={styles.part}>
          {cells.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

function getBoxWidth(parts: SpellingCell[][], rowWidth: number): number {
  const cellCount = parts.flat().length;
  const gapWidth = (cellCount - parts.length) * BOX_GAP + (parts.length - 1) * spacing.md;
  const fittingWidth = Math.floor((rowWidth - gapWidth) / cellCount);
  return clamp(fittingWidth, MIN_BOX_WIDTH, MAX_BOX_WIDTH);
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  part: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: BOX_GAP },
  cell: { alignItems: "center", justifyContent: "center" },
  box: { borderRadius: radii.sm, borderWidth: 1.5, backgroundColor: colors.card },
  empty: { borderColor: colors.outline },
  active: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
  filled: { borderColor: colors.secondaryText },
  correct: { borderColor: colors.correct, backgroundColor: colors.correctSoft },
  wrong: { borderColor: colors.wrong, borderBottomWidth: 5, backgroundColor: colors.wrongSoft },
}));
