import { flattenObject } from "es-toolkit/object/flattenObject";

import { resolveLanguage } from "../createI18n";
import { messageTables } from "../resources";

test.each([
  ["system", "zh", "zh"],
  ["system", "fr", "en"],
  ["system", null, "en"],
  ["en", "zh", "en"],
  ["zh", "en", "zh"],
])("resolves setting %s on a %s device to %s", (setting, deviceLanguageCode, expected) => {
  expect(resolveLanguage(setting, deviceLanguageCode)).toBe(expected);
});

// Without Intl.PluralRules, i18next would look for `_one` in Chinese too, and find no message.
test.each(Object.entries(messageTables))("gives each plural in %s a plain key", (_name, table) => {
  const keys = Object.keys(flattenObject(table.en));

  expect(keys.filter((key) => key.endsWith("_other"))).toEqual([]);
});
