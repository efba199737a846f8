import * as v from "valibot";

import { EmptyAdBanner } from "@/src/components/ads/EmptyAdBanner";
import type { AppDependencies } from "@/src/dependencies";

import { getQueryParameter } from "../getQueryParameter";
import { FakeAdBanner } from "./FakeAdBanner";

const bannerNameSchema = v.optional(v.picklist(["box", "none"]), "box");

export function getAdBanner(): AppDependencies["AdBanner"] {
  const bannerName = v.parse(
    bannerNameSchema,
    getQueryParameter("adBanner") ?? process.env.EXPO_PUBLIC_AD_BANNER,
  );
  return bannerName === "box" ? FakeAdBanner : EmptyAdBanner;
}
