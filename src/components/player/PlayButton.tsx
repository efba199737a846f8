import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { isPlayingOrLoading, type PlayerStatus } from "@/src/stores/playerStore";
import { radii } from "@/src/theme/metrics";

type Props = {
  status: PlayerStatus;
  size: number;
  color: string;
  backgroundColor?: string;
  onPress: () => void;
};

export function PlayButton({ status, size, color, backgroundColor, onPress }: Props) {
  const { t } = useTranslation();
  const isActive = isPlayingOrLoading(status);

  return (
    <Touchable
      aria-label={t(isActive ? "player.pause" : "player.play")}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      {status === "loading" ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon icon={isActive ? Pause : Play} size={size * 0.44} color={color} fill={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
});
