import { EmptyAdBanner } from "@/src/components/ads/EmptyAdBanner";
import { getBundledBookSource } from "@/src/data/bundledBook";
import { registerApp } from "@/src/registerApp";
import { createUnavailableBilling } from "@/src/services/billing/unavailableBilling";
import { createDeviceAudioFileStore } from "@/src/services/downloads/deviceAudioFileStore";

registerApp({
  // app.config.ts fails a release build that has no address.
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
  audioFileStore: createDeviceAudioFileStore(),
  bookSource: getBundledBookSource(),
  billing: createUnavailableBilling(),
  AdBanner: EmptyAdBanner,
});
