import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/components/ui/IconButton";
import { MasteryRing } from "@/src/components/word/MasteryRing";
import { WordRow } from "@/src/components/word/WordRow";
import type { NewWord } from "@/src/domain/records";
import { useBook } from "@/src/hooks/useBook";
import { useRemoveNewWord } from "@/src/hooks/useNewWords";
import { useTheme } from "@/src/theme/useTheme";

import { DateAdded } from "./DateAdded";
import { SwipeToDelete } from "./SwipeToDelete";

type Props = { record: NewWord; isEditing: boolean; onPress: () => void };

export function NewWordRow({ record, isEditing, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const word = useBook().getWord(record.wordId);
  const removeNewWord = useRemoveNewWord();
  const deleteRow = () => removeNewWord(word.id);

  return (
    // The key stops a recycled cell from keeping the previous word's swipe offset.
    <SwipeToDelete key={word.id} onDelete={deleteRow}>
      <WordRow
        word={word}
        onPress={onPress}
        leading={<MasteryRing mastery={record.mastery} />}
        detail={<DateAdded time={record.addedAt} />}
        control={
          isEditing ? (
            <IconButton
              icon={Trash2}
              color={colors.wrong}
              label={t("newWords.deleteWord", { text: word.text })}
              onPress={deleteRow}
            />
          ) : undefined
        }
        accessibilityActions={[{ name: "delete", label: t("newWords.delete") }]}
        onAccessibilityAction={deleteRow}
      />
    </SwipeToDelete>
  );
}
