import { Platform } from "react-native";

import { getBundledBookSource } from "@/src/data/bundledBook";
import { registerApp } from "@/src/registerApp";
import { createDeviceAudioFileStore } from "@/src/services/downloads/deviceAudioFileStore";

import { createBrowserAudioFileStore } from "./browser/browserAudioFileStore";
import { loadBrowserFonts } from "./browser/loadBrowserFonts";
import { getApiUrl } from "./getApiUrl";

const isBrowser = Platform.OS === "web";
if (isBrowser) loadBrowserFonts();

registerApp({
  apiUrl: getApiUrl(),
  audioFileStore: isBrowser ? createBrowserAudioFileStore() : createDeviceAudioFileStore(),
  bookSource: getBundledBookSource(),
});
