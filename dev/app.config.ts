import type { ExpoConfig } from "expo/config";

import { expo as releaseConfig } from "../app.json";

// Native settings stay in the root project, where the development client is built.
const { name, slug, scheme, version, experiments } = releaseConfig;

export default {
  name,
  slug,
  scheme,
  version,
  experiments,
  platforms: ["ios", "android", "web"],
  web: { favicon: "../assets/images/favicon.png" },
} satisfies ExpoConfig;
