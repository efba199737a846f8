import AudioLines from "lucide-react-native/icons/audio-lines";
import Volume2 from "lucide-react-native/icons/volume-2";

import { Icon } from "@/src/components/ui/Icon";
import { useIsWordPlaying } from "@/src/hooks/usePlayer";
import { useTheme } from "@/src/theme/useTheme";

type Props = { audioKey: string; size?: number; color?: string };

/** Turns into sound waves while `audioKey` is playing. */
export function SpeakerIcon({ audioKey, size, color }: Props) {
  const { colors } = useTheme();
  const isPlaying = useIsWordPlaying(audioKey);
  const defaultColor = isPlaying ? colors.text : colors.secondaryText;
  return <Icon icon={isPlaying ? AudioLines : Volume2} size={size} color={color ?? defaultColor} />;
}
