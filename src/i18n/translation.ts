/**
 * The Chinese counterpart of an English message table. Chinese has no singular, so it omits the
 * `_one` keys: i18next then uses the plain key, with or without Intl.PluralRules, which Hermes lacks.
 */
export type Translation<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};
