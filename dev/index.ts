import { getBundledBookSource } from "@/src/data/bundledBook";

import { registerDevelopmentApp } from "./registerDevelopmentApp";

registerDevelopmentApp(getBundledBookSource());
