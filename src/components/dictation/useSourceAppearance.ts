import { useTranslation } from "react-i18next";

import type { DictationSource } from "@/src/domain/dictation/dictationLists";
import type { UnitColors } from "@/src/theme/colors";
import { useUnitColors } from "@/src/theme/useTheme";

/** The lists that belong to no unit borrow the blue and the rose. */
const COLOR_UNIT_NUMBERS = { newWords: 2, mistakes: 5 };

export function useSourceColors(source: DictationSource): UnitColors {
  return useUnitColors(
    source.kind === "unit" ? source.unitNumber : COLOR_UNIT_NUMBERS[source.kind],
  );
}

export function useSourceName(source: DictationSource): string {
  const { t } = useTranslation();
  return source.kind === "unit"
    ? t("common.unit", { number: source.unitNumber })
    : t(`dictation.sources.${source.kind}.name`);
}
