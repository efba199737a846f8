import { omit } from "es-toolkit/object/omit";
import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputInstance } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { MAX_FONT_SCALE, typography } from "@/src/theme/typography";
import { useTheme } from "@/src/theme/useTheme";

type Props = { query: string; onChangeQuery: (query: string) => void };

export function SearchField({ query, onChangeQuery }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInputInstance>(null);

  function clearQuery() {
    onChangeQuery("");
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t("dictionary.search")}
        placeholder={t("dictionary.searchPlaceholder")}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, query !== "" && styles.clearableInput]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} size={20} color={colors.secondaryText} />
      </View>
      {query !== "" && (
        <IconButton
          icon={CircleX}
          size={20}
          color={colors.secondaryText}
          label={t("dictionary.clearSearch")}
          onPress={clearQuery}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { justifyContent: "center" },
  input: {
    // A line height misplaces the text of a single-line input on iOS.
    ...omit(typography.body, ["lineHeight"]),
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    paddingLeft: MIN_TOUCH_TARGET - spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    color: colors.text,
  },
  clearableInput: { paddingRight: MIN_TOUCH_TARGET },
  searchIcon: { position: "absolute", left: spacing.lg, pointerEvents: "none" },
  clearButton: { position: "absolute", right: spacing.xs },
}));
