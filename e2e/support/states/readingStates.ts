import type { StateSequence } from "../screenStates";

const LESSON_TITLE = "Saturday at the Library";

export const READING_STATES: Record<string, StateSequence> = {
  reader: {
    "home-first-day": (app) => app.open(),
    "home-favourites-empty": (app) => app.tapRadio(app.t("home.favourites")),
    "reader-hint": async (app) => {
      await app.tapButton(app.t("home.showAllLessons"));
      await app.tapButton(LESSON_TITLE);
      await app.waitForText(app.t("reader.lookupHint"));
    },
    "reader-play-modes": async (app) => {
      await app.tapButton(app.t("reader.dismissHint"));
      await app.tapButton(app.t("common.playMode"));
    },
    "reader-speeds": async (app) => {
      await app.tapRadio(app.t("common.playModes.singleLoop"));
      await app.tapButton(app.t("common.speed"));
    },
    "reader-playing": async (app) => {
      await app.closeSheet();
      await app.tapButton("Sorry! I was at");
    },
    "reader-english": async (app) => {
      await app.tapButton(app.t("player.pause"));
      await app.tapRadio(app.t("common.readingModes.en"));
    },
    "reader-chinese": (app) => app.tapRadio(app.t("common.readingModes.zh")),
    "reader-word": async (app) => {
      await app.tapRadio(app.t("common.readingModes.both"));
      await app.holdWord("library");
    },
    "reader-lesson-end": async (app) => {
      await app.closeSheet();
      await app.scrollToEnd();
    },
    "home-in-use": (app) => app.goBack(),
  },

  speaking: {
    "reader-practice-menu": async (app) => {
      await app.open();
      await app.tapButton("The Marks on the Door");
      await app.tapButton(app.t("reader.dismissHint"));
      await app.tapButton(app.t("reader.practise"));
    },
    "reader-recitation": (app) => app.tapButton(app.t("reader.recitation")),
    "reader-shadowing": async (app) => {
      await app.tapButton(app.t("common.done"));
      await app.tapButton(app.t("reader.practise"));
      await app.tapButton(app.t("reader.shadowing"));
    },
    "popup-phrase": async (app) => {
      await app.tapButton(app.t("player.stopShadowing"));
      await app.holdWord("lots");
    },
  },

  connection: {
    "reader-downloading": async (app) => {
      await app.page.route(`${app.apiUrl}/audio/**`, () => {});
      await app.open();
      await app.tapButton(LESSON_TITLE);
    },
    "reader-download-failed": async (app) => {
      await app.page.route(`${app.apiUrl}/**`, (route) => route.abort());
      await app.open();
      await app.tapButton(LESSON_TITLE);
      await app.waitForText(app.t("reader.downloadFailed"));
    },
    "reader-offline": async (app) => {
      await app.page.context().setOffline(true);
      await app.goBack();
      await app.tapButton("In the Dinosaur Hall");
      await app.waitForText(app.t("reader.offline"));
    },
    "startup-error": async (app) => {
      await app.page.context().setOffline(false);
      await app.page.addInitScript(() => {
        Storage.prototype.getItem = (key) => {
          throw new Error(`Injected failure reading key ${key}`);
        };
      });
      await app.open();
    },
  },

  dictionary: {
    "dictionary-letters": async (app) => {
      await app.open();
      await app.openTab("Dictionary");
    },
    "dictionary-units": (app) => app.tapRadio(app.t("dictionary.browseModes.unit")),
    "dictionary-results": (app) => app.searchDictionary("ta"),
    "dictionary-no-match": (app) => app.searchDictionary("zzz"),
    "popup-long-entry": (app) => app.openEntry("take"),
    "popup-sentences": (app) =>
      app.page.getByRole("button", { name: /sentences of the book|句用到/ }).tap(),
  },
};
