import { z } from "zod";

import { convertIpaToPhonemes, PhonemeError } from "../audio/pronunciation/phonemes";
import {
  normalizeEnglish,
  normalizeGloss,
  normalizeName,
  normalizePhonetic,
} from "./normalizeText";

export type Column<Value> = {
  /** Parses a cell that is not empty. */
  schema: z.ZodType<Value, string>;
  isRequired: boolean;
  /**
   * The value of an empty or invalid cell. An invalid row stays in its table with this value, so
   * that rows which refer to it are not reported as well.
   */
  fallback: Value;
};

function defineColumn<Value>(schema: z.ZodType<Value, string>, fallback: Value): Column<Value> {
  return { schema, isRequired: true, fallback };
}

export function makeOptional<Value>(column: Column<Value>): Column<Value | null> {
  return { schema: column.schema, isRequired: false, fallback: null };
}

export function defineEnumColumn<const Value extends string>(
  values: readonly [Value, ...Value[]],
): Column<Value> {
  const valuesByName = new Map(values.map((value) => [normalizeName(value), value]));
  const schema = z.string().transform((cell, context) => {
    const value = valuesByName.get(normalizeName(cell));
    if (value === undefined) context.addIssue(`expected one of ${values.join(", ")}`);
    return value ?? z.NEVER;
  });
  return defineColumn<Value>(schema, values[0]);
}

function validateIpa(phonetic: string, context: z.RefinementCtx): void {
  try {
    convertIpaToPhonemes(phonetic);
  } catch (error) {
    if (!(error instanceof PhonemeError)) throw error;
    context.addIssue(error.message);
  }
}

const englishSchema = z.string().overwrite(normalizeEnglish);
const idSchema = englishSchema.toLowerCase();
const integerSchema = englishSchema
  // "1.000" and "1,000" are rejected: each is 1 in one locale and 1000 in another.
  .regex(/^\d{1,9}([.,]00?)?$/, "expected only digits, without a thousands separator")
  .transform((cell) => Number.parseInt(cell, 10));

export const textColumn = defineColumn(z.string(), "");
export const englishColumn = defineColumn(englishSchema, "");
export const glossColumn = defineColumn(z.string().overwrite(normalizeGloss), "");
export const phoneticColumn = defineColumn(
  z
    .string()
    .overwrite(normalizePhonetic)
    .regex(
      /^[^?]+$/,
      'expected IPA symbols; Excel replaces them with "?" in GBK, so save as "CSV UTF-8"',
    )
    .superRefine(validateIpa),
  "",
);
export const idColumn = defineColumn(idSchema, "");
export const idListColumn = defineColumn(
  idSchema.transform((cell) => cell.split(/ ?\| ?/).filter(Boolean)),
  [],
);
/** An id that is also a file name and part of a URL. */
export const slugColumn = defineColumn(
  idSchema.regex(
    /^[a-z0-9][a-z0-9_-]{0,63}$/,
    "expected at most 64 ASCII letters, digits, hyphens or underscores",
  ),
  "",
);
export const millisecondsColumn = defineColumn(
  englishSchema
    .regex(/^\d{1,9}$/, "expected whole milliseconds, such as 20700 for 0:20.7")
    .transform(Number),
  0,
);
export const positiveIntegerColumn = defineColumn(
  integerSchema.refine((value) => value > 0, "expected an integer of at least 1"),
  0,
);
export const booleanColumn = defineColumn(
  englishSchema.pipe(
    z.stringbool({
      truthy: ["yes", "y", "true", "1", "是"],
      falsy: ["no", "n", "false", "0", "否"],
      error: "expected yes or no",
    }),
  ),
  false,
);
