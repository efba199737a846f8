import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import { useTranslation } from "react-i18next";

import { Chip } from "@/src/components/ui/Chip";
import { useLayout } from "@/src/theme/useLayout";
import { useUnitColors } from "@/src/theme/useTheme";

type Props = { unitNumber: number; onPress: () => void };

export function ClozeButton({ unitNumber, onPress }: Props) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { soft, strong } = useUnitColors(unitNumber);
  return (
    <Chip
      icon={isCompact ? undefined : TextCursorInput}
      label={t("cloze.title")}
      colors={{ background: soft, foreground: strong }}
      onPress={onPress}
    />
  );
}
