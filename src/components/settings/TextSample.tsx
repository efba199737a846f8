import { View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { useLessonTextStyle } from "@/src/hooks/useLessonTextStyle";
import { useSetting } from "@/src/hooks/useSettings";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";

// Lesson text does not follow the interface language, so the sample is not a message.
const SAMPLE = { en: "The oriole is singing.", zh: "黄鹂在唱歌。" };

/** A sentence as the Reader shows it with the current reading mode and text size. */
export function TextSample() {
  const styles = useStyles();
  const textStyle = useLessonTextStyle();
  const readingMode = useSetting("readingMode");
  const hasEnglish = readingMode !== "zh";

  return (
    <View style={styles.sample}>
      {hasEnglish && <Text style={textStyle.en}>{SAMPLE.en}</Text>}
      {readingMode !== "en" && (
        <Text isSecondary={hasEnglish} style={hasEnglish ? textStyle.zh : textStyle.en}>
          {SAMPLE.zh}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sample: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
}));
