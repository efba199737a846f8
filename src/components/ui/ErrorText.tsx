import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { TextVariant } from "@/src/theme/typography";
import { useTheme } from "@/src/theme/useTheme";

import { Text } from "./Text";

type Props = { message: string; variant: TextVariant };

/** An error beside the control that caused it. A screen reader speaks it when it appears. */
export function ErrorText({ message, variant }: Props) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Text role="alert" variant={variant} color={colors.wrong}>
      {message}
    </Text>
  );
}
