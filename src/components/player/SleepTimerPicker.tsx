import Moon from "lucide-react-native/icons/moon";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { SLEEP_TIMER_OPTIONS, type SleepTimerOption } from "@/src/domain/sleepTimer";
import { useLessonPlayer, usePlayerState } from "@/src/hooks/usePlayer";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";

type Props = { onSelect: () => void };

export function SleepTimerPicker({ onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setSleepTimer } = useLessonPlayer();
  const selectedOption = usePlayerState((state) => state.sleepTimer?.option ?? null);

  function getLabel(option: SleepTimerOption | null): string {
    if (option === null) return t("player.sleepTimerOff");
    if (option === "endOfLesson") return t("player.endOfLesson");
    return t("common.minutes", { count: option });
  }

  return (
    <View style={styles.picker}>
      <View style={styles.title}>
        <Icon icon={Moon} size={20} />
        <Text role="heading" variant="heading">
          {t("player.sleepTimer")}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t("player.sleepTimer")} style={styles.options}>
        {[null, ...SLEEP_TIMER_OPTIONS].map((option) => (
          <Chip
            key={getLabel(option)}
            label={getLabel(option)}
            isSelected={option === selectedOption}
            onPress={() => {
              setSleepTimer(option);
              onSelect();
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    marginTop: spacing.md,
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  title: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: spacing.xs },
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
}));
