import Delete from "lucide-react-native/icons/delete";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import {
  createGateChallenge,
  isGateAnswerCorrect,
  type GateDigit,
} from "@/src/domain/parentalGate";
import { useServices } from "@/src/hooks/useServices";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { Keypad } from "./Keypad";

type Props = { onPass: () => void; onCancel: () => void };

/** The content of a Dialog. A wrong answer replaces the challenge, so guesses do not add up. */
export function GateChallenge({ onPass, onCancel }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { getRandom } = useServices().device;
  const [challenge, setChallenge] = useState(() => createGateChallenge(getRandom));
  const [answer, setAnswer] = useState<GateDigit[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  function appendDigit(digit: GateDigit) {
    if (answer.length === challenge.length) return;
    const newAnswer = [...answer, digit];
    setAnswer(newAnswer);
    if (newAnswer.length < challenge.length) return;
    if (isGateAnswerCorrect(challenge, newAnswer)) return onPass();
    setChallenge(createGateChallenge(getRandom));
    setAnswer([]);
    setHasFailed(true);
    AccessibilityInfo.announceForAccessibility(t("parentalGate.wrongAnswer"));
  }

  return (
    <>
      <Text role="note" variant="title" style={styles.challenge}>
        {challenge.map((digit) => t(`parentalGate.numerals.${digit}`)).join(" · ")}
      </Text>
      <View
        accessible
        role="status"
        aria-label={
          answer.length > 0
            ? t("parentalGate.entry", { digits: answer.join(" ") })
            : t("parentalGate.emptyEntry")
        }
        style={styles.answer}
      >
        {challenge.map((_digit, index) => (
          <View key={index} style={[styles.cell, index === answer.length && styles.activeCell]}>
            <Text variant="title">{answer[index]}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color={colors.wrong} style={styles.error}>
        {hasFailed && answer.length === 0 && t("parentalGate.wrongAnswer")}
      </Text>
      <Keypad onPressDigit={appendDigit} />
      <View style={styles.actions}>
        <Button variant="plain" label={t("common.cancel")} onPress={onCancel} />
        <IconButton
          icon={Delete}
          size={26}
          label={t("parentalGate.deleteDigit")}
          disabled={answer.length === 0}
          onPress={() => setAnswer(answer.slice(0, -1))}
          style={styles.deleteButton}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  challenge: {
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.brandSoft,
    textAlign: "center",
    overflow: "hidden",
  },
  answer: { flexDirection: "row", justifyContent: "center", gap: spacing.md },
  cell: {
    width: 40,
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 3,
    borderBottomColor: colors.outline,
  },
  activeCell: { borderBottomColor: colors.text },
  error: { minHeight: 19, textAlign: "center" },
  actions: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  deleteButton: { width: "32%" },
}));
