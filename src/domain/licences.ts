type LicenceCategory = "phonetics" | "voice" | "font" | "icons" | "software";

export type Licence = {
  name: string;
  category: LicenceCategory;
  /** An SPDX identifier or expression. */
  licenceId: string;
  text: string;
};

/** The generated file. Many packages share a text, so each text is stored once. */
export type LicenceTable = {
  entries: (Omit<Licence, "text"> & { textIndex: number })[];
  texts: string[];
};
