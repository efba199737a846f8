import * as common from "./messages/common";
import * as playback from "./messages/playback";

/** One table for each feature. Its name here is the prefix of its keys. */
export const messageTables = {
  common,
  playback,
};

type MessageTables = typeof messageTables;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: { [Prefix in keyof MessageTables]: MessageTables[Prefix]["en"] } };
  }
}
