import type { AdBannerProps } from "@/src/dependencies";
import { useServices } from "@/src/hooks/useServices";
import { useSetting } from "@/src/hooks/useSettings";

/** Adds no view of its own, so it takes no space when the banner renders nothing. */
export function AdSlot({ style }: AdBannerProps) {
  const { AdBanner } = useServices();
  return useSetting("unlocked") ? null : <AdBanner style={style} />;
}
