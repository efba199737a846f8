import { useTranslation } from "react-i18next";

import { Touchable } from "@/src/components/ui/Touchable";
import { useWordPlayer } from "@/src/hooks/usePlayer";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { SpeakerIcon } from "./SpeakerIcon";

const ICON_TO_BUTTON_RATIO = 0.46;

type Props = {
  audioKey: string;
  /** Named in the label. Omit it where the word is the answer to a question. */
  text?: string;
  /** A filled circle in the brand colour. */
  isProminent?: boolean;
  size?: number;
};

export function PronunciationButton({
  audioKey,
  text,
  isProminent,
  size = MIN_TOUCH_TARGET,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { play } = useWordPlayer();
  return (
    <Touchable
      aria-label={text === undefined ? t("word.playWord") : t("word.pronounce", { text })}
      onPress={() => void play(audioKey)}
      style={[styles.button, isProminent && styles.prominent, { width: size, height: size }]}
    >
      <SpeakerIcon
        audioKey={audioKey}
        size={Math.round(size * ICON_TO_BUTTON_RATIO)}
        color={isProminent ? colors.onBrand : undefined}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
  prominent: { backgroundColor: colors.brand },
}));
