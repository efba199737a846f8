import * as z from "zod/mini";

import { EmptyAdBanner } from "@/src/components/ads/EmptyAdBanner";
import type { AppDependencies } from "@/src/dependencies";

import { getQueryParameter } from "../getQueryParameter";
import { FakeAdBanner } from "./FakeAdBanner";

const bannerNameSchema = z._default(z.enum(["box", "none"]), "box");

export function getAdBanner(): AppDependencies["AdBanner"] {
  const bannerName = bannerNameSchema.parse(
    getQueryParameter("adBanner") ?? process.env.EXPO_PUBLIC_AD_BANNER,
  );
  return bannerName === "box" ? FakeAdBanner : EmptyAdBanner;
}
