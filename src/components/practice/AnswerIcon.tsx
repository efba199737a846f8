import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";

import { Icon } from "@/src/components/ui/Icon";
import { useTheme } from "@/src/theme/useTheme";

type Props = { isCorrect: boolean; size?: number };

export function AnswerIcon({ isCorrect, size = 24 }: Props) {
  const { colors } = useTheme();
  return isCorrect ? (
    <Icon icon={CircleCheck} size={size} color={colors.correct} />
  ) : (
    <Icon icon={CircleX} size={size} color={colors.wrong} />
  );
}
