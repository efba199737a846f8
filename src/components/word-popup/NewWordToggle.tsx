import BookmarkMinus from "lucide-react-native/icons/bookmark-minus";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { ErrorText } from "@/src/components/ui/ErrorText";
import { useNewWordToggle } from "@/src/hooks/useNewWords";
import { useTheme } from "@/src/theme/useTheme";

type Props = { wordId: string };

export function NewWordToggle({ wordId }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNewWord, toggleNewWord, hasFailed } = useNewWordToggle(wordId);
  const removeColors = { background: colors.brandSoft, foreground: colors.brandStrong };
  return (
    <>
      {/* A modal sheet covers the toast that reports a failed save. */}
      {hasFailed && <ErrorText variant="caption" message={t("common.saveFailed")} />}
      <Button
        label={t(isNewWord ? "wordPopup.remove" : "wordPopup.add")}
        icon={isNewWord ? BookmarkMinus : BookmarkPlus}
        colors={isNewWord ? removeColors : undefined}
        onPress={toggleNewWord}
      />
    </>
  );
}
