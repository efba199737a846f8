import AsyncStorage from "@react-native-async-storage/async-storage";
import { getNetworkStateAsync } from "expo-network";
import { Platform } from "react-native";

import type { BookSource } from "@/src/domain/book";
import { registerApp } from "@/src/registerApp";
import { createDeviceAudioFileStore } from "@/src/services/downloads/deviceAudioFileStore";

import { getAdBanner } from "./ads/getAdBanner";
import { createFakeBilling } from "./billing/fakeBilling";
import { getFakeBillingOptions } from "./billing/fakeBillingOptions";
import { addAccessibilityEvents } from "./browser/addAccessibilityEvents";
import { createBrowserAudioFileStore } from "./browser/browserAudioFileStore";
import { applyNativeLayoutRules } from "./browser/applyNativeLayoutRules";
import { loadBrowserFonts } from "./browser/loadBrowserFonts";
import { preventClickThrough } from "./browser/preventClickThrough";
import { getApiUrl } from "./getApiUrl";

export function registerDevelopmentApp(bookSource: BookSource): void {
  const isBrowser = Platform.OS === "web";
  if (isBrowser) {
    addAccessibilityEvents();
    applyNativeLayoutRules();
    loadBrowserFonts();
    preventClickThrough();
  }

  registerApp({
    apiUrl: getApiUrl(),
    audioFileStore: isBrowser ? createBrowserAudioFileStore() : createDeviceAudioFileStore(),
    bookSource,
    billing: createFakeBilling({
      options: getFakeBillingOptions(),
      storage: AsyncStorage,
      getNetworkState: getNetworkStateAsync,
    }),
    AdBanner: getAdBanner(),
  });
}
