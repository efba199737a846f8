import { selectionAsync } from "expo-haptics";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/components/ui/IconButton";
import type { Lesson } from "@/src/domain/content";
import { useIsFavourite, useToggleFavourite } from "@/src/hooks/useFavourites";
import { useTheme } from "@/src/theme/useTheme";

type Props = { lesson: Lesson };

export function FavouriteButton({ lesson }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFavourite = useIsFavourite(lesson.id);
  const toggleFavourite = useToggleFavourite();

  return (
    <IconButton
      icon={Star}
      color={isFavourite ? colors.brandOutline : colors.secondaryText}
      fill={isFavourite ? colors.brand : "none"}
      label={t(isFavourite ? "reader.removeFavourite" : "reader.addFavourite", {
        title: lesson.title,
      })}
      onPress={() => {
        void selectionAsync();
        toggleFavourite(lesson.id);
      }}
    />
  );
}
