import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardCell } from "@/src/components/ui/CardCell";
import { Icon } from "@/src/components/ui/Icon";
import { WordRow } from "@/src/components/word/WordRow";
import { resolveLookup, type WordLookup } from "@/src/domain/wordLookup";
import { useBook } from "@/src/hooks/useBook";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  lookup: WordLookup;
  isNewWord: boolean;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (lookup: WordLookup) => void;
};

export function DictionaryRow({ lookup, isNewWord, isFirst, isLast, onOpen }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { word, sense, form } = resolveLookup(useBook(), lookup);
  return (
    <CardCell isFirst={isFirst} isLast={isLast}>
      <WordRow
        word={word}
        sense={sense}
        form={form}
        onPress={() => onOpen(lookup)}
        detail={
          isNewWord && (
            <View accessible role="img" aria-label={t("dictionary.newWord")}>
              <Icon icon={Bookmark} size={16} color={colors.newWord} fill={colors.newWord} />
            </View>
          )
        }
      />
    </CardCell>
  );
}
