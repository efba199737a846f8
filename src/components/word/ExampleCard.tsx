import { useTranslation } from "react-i18next";

import { Touchable } from "@/src/components/ui/Touchable";
import type { Sense } from "@/src/domain/content";
import { useWordPlayer } from "@/src/hooks/usePlayer";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";

import { ExampleText } from "./ExampleText";
import { SpeakerIcon } from "./SpeakerIcon";

type Props = { sense: Sense };

/** An example that plays when tapped. */
export function ExampleCard({ sense }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { play } = useWordPlayer();
  return (
    <Touchable
      aria-label={t("word.playExample", { text: `${sense.exampleEn} ${sense.exampleZh}` })}
      onPress={() => void play(sense.exampleAudioKey)}
      style={styles.card}
    >
      <ExampleText sense={sense} />
      <SpeakerIcon audioKey={sense.exampleAudioKey} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
}));
