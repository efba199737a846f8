import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { BookSource } from "@/src/domain/book";
import type { BillingService } from "@/src/services/billing/billingService";
import type { AudioFileStore } from "@/src/services/downloads/audioFileStore";

/** A banner that has something to show applies `style` to its root view. */
export type AdBannerProps = { style?: StyleProp<ViewStyle> };

/** What differs between the release entry (index.ts) and the development entry. */
export type AppDependencies = {
  apiUrl: string;
  audioFileStore: AudioFileStore;
  bookSource: BookSource;
  billing: BillingService;
  AdBanner: ComponentType<AdBannerProps>;
};
