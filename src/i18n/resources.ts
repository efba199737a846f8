import * as about from "./messages/about";
import * as cloze from "./messages/cloze";
import * as common from "./messages/common";
import * as dictation from "./messages/dictation";
import * as dictionary from "./messages/dictionary";
import * as downloads from "./messages/downloads";
import * as home from "./messages/home";
import * as mistakes from "./messages/mistakes";
import * as newWords from "./messages/newWords";
import * as parentalGate from "./messages/parentalGate";
import * as playback from "./messages/playback";
import * as player from "./messages/player";
import * as practice from "./messages/practice";
import * as progress from "./messages/progress";
import * as reader from "./messages/reader";
import * as settings from "./messages/settings";
import * as spelling from "./messages/spelling";
import * as unitReview from "./messages/unitReview";
import * as unlock from "./messages/unlock";
import * as word from "./messages/word";
import * as wordPopup from "./messages/wordPopup";
import * as wordTest from "./messages/wordTest";

/** One table for each feature. Its name here is the prefix of its keys. */
export const messageTables = {
  about,
  cloze,
  common,
  dictation,
  dictionary,
  downloads,
  home,
  mistakes,
  newWords,
  parentalGate,
  playback,
  player,
  practice,
  progress,
  reader,
  settings,
  spelling,
  unitReview,
  unlock,
  word,
  wordPopup,
  wordTest,
};

type MessageTables = typeof messageTables;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: { [Prefix in keyof MessageTables]: MessageTables[Prefix]["en"] } };
  }
}
