import type { Licence, LicenceTable } from "@/src/domain/licences";

/** The file is evaluated on the first call, not at start-up. `npm run licences:generate` writes it. */
export function loadLicences(): Licence[] {
  const { entries, texts }: LicenceTable = require("./licences/generated/licences.json");
  return entries.map(({ textIndex, ...entry }) => ({ ...entry, text: texts[textIndex]! }));
}
