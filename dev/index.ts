import { Platform } from "react-native";

import { getBundledBookSource } from "@/src/data/bundledBook";
import { registerApp } from "@/src/registerApp";

import { loadBrowserFonts } from "./browser/loadBrowserFonts";
import { getApiUrl } from "./getApiUrl";

const isBrowser = Platform.OS === "web";
if (isBrowser) loadBrowserFonts();

registerApp({
  apiUrl: getApiUrl(),
  bookSource: getBundledBookSource(),
});
