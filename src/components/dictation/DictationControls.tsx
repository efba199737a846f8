import type { LucideIcon } from "lucide-react-native";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import LightbulbOff from "lucide-react-native/icons/lightbulb-off";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlayButton } from "@/src/components/player/PlayButton";
import { PracticeFooter } from "@/src/components/practice/PracticeFooter";
import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { DictationPlayback } from "@/src/hooks/useDictationPlayback";
import type { UnitColors } from "@/src/theme/colors";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  playback: DictationPlayback;
  colors: UnitColors;
  isHintVisible: boolean;
  onToggleHint: () => void;
};

export function DictationControls({ playback, colors, isHintVisible, onToggleHint }: Props) {
  const { t } = useTranslation();
  const { onPlayer } = useTheme().colors;
  const { isCompact } = useLayout();
  const isPaused = playback.state.phase === "paused";
  const skipIconProps = { size: 26, color: onPlayer, fill: onPlayer };

  return (
    <PracticeFooter backgroundColor={colors.player}>
      <View style={styles.controls}>
        <CaptionedButton
          role="switch"
          aria-checked={isHintVisible}
          icon={isHintVisible ? Lightbulb : LightbulbOff}
          caption={t("dictation.hint")}
          onPress={onToggleHint}
        />
        <IconButton
          icon={SkipBack}
          {...skipIconProps}
          label={t("dictation.previous")}
          disabled={playback.state.itemIndex === 0}
          onPress={playback.playPrevious}
        />
        <PlayButton
          status={isPaused ? "paused" : "playing"}
          size={isCompact ? 56 : 72}
          color={colors.player}
          backgroundColor={onPlayer}
          onPress={isPaused ? playback.repeatItem : playback.pause}
        />
        <IconButton
          icon={SkipForward}
          {...skipIconProps}
          label={t("dictation.next")}
          onPress={playback.playNext}
        />
        <CaptionedButton
          icon={RotateCcw}
          caption={t("dictation.repeat")}
          onPress={playback.repeatItem}
        />
      </View>
    </PracticeFooter>
  );
}

type ButtonProps = ComponentProps<typeof Touchable> & { icon: LucideIcon; caption: string };

function CaptionedButton({ icon, caption, ...touchableProps }: ButtonProps) {
  const { onPlayer } = useTheme().colors;
  return (
    <Touchable aria-label={caption} style={styles.captionedButton} {...touchableProps}>
      <Icon icon={icon} color={onPlayer} />
      <Text variant="tag" color={onPlayer} maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  captionedButton: {
    width: 64,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
});
