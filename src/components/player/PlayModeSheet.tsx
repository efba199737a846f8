import type { LucideIcon } from "lucide-react-native";
import ArrowRightToLine from "lucide-react-native/icons/arrow-right-to-line";
import LibraryBig from "lucide-react-native/icons/library-big";
import ListVideo from "lucide-react-native/icons/list-video";
import Repeat from "lucide-react-native/icons/repeat";
import Repeat1 from "lucide-react-native/icons/repeat-1";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/src/components/ui/OptionSheet";
import { PLAY_MODES, type PlayMode } from "@/src/domain/settings";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";

export const PLAY_MODE_ICONS: Record<PlayMode, LucideIcon> = {
  single: ArrowRightToLine,
  singleLoop: Repeat1,
  full: ListVideo,
  fullLoop: Repeat,
  bookLoop: LibraryBig,
};

type Props = {
  onClose: () => void;
  children?: ReactNode;
};

export function PlayModeSheet({ onClose, children }: Props) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <OptionSheet
      title={t("common.playMode")}
      options={PLAY_MODES.map((mode) => ({
        value: mode,
        label: t(`common.playModes.${mode}`),
        description: t(`common.playModeDescriptions.${mode}`),
        icon: PLAY_MODE_ICONS[mode],
      }))}
      selectedValue={useSetting("playMode")}
      onSelect={(playMode) => updateSettings({ playMode })}
      onClose={onClose}
    >
      {children}
    </OptionSheet>
  );
}
