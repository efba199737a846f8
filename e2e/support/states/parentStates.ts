import type { AppDriver } from "../appDriver";
import type { StateSequence } from "../screenStates";

async function openUnlock(app: AppDriver, parameters?: Record<string, string>) {
  await app.open(parameters);
  await app.openTab("Settings");
  await app.tapButton(app.t("unlock.title"));
}

const tapBuy = (app: AppDriver) => app.page.getByRole("button", { name: /^(Buy|¥|购买)/ }).tap();

async function buyBook(app: AppDriver, parameters: Record<string, string>) {
  await openUnlock(app, parameters);
  await tapBuy(app);
  await app.passParentalGate();
}

export const PARENT_STATES: Record<string, StateSequence> = {
  settings: {
    "progress-first-day": async (app) => {
      await app.open();
      await app.openTab("Progress");
    },
    settings: (app) => app.openTab("Settings"),
    "settings-end": (app) => app.scrollToEnd(),
    "settings-reset-dialog": (app) => app.tapButton(app.t("settings.resetProgress")),
    "downloads-empty": async (app) => {
      await app.tapButton(app.t("common.cancel"));
      await app.tapButton(app.t("downloads.title"));
    },
    "downloads-complete": async (app) => {
      await app.tapButton(app.t("downloads.downloadAll", { size: "" }));
      await app.waitForText(app.t("downloads.complete"));
    },
    about: async (app) => {
      await app.goBack();
      await app.tapButton(app.t("about.title"));
    },
    licences: (app) => app.tapButton(app.t("about.licences")),
  },

  unlock: {
    "unlock-offer": (app) => openUnlock(app),
    "unlock-nothing-to-restore": async (app) => {
      await app.tapButton(app.t("unlock.restore"));
      await app.waitForText(app.t("unlock.errors.nothingToRestore.title"));
    },
    "unlock-gate": async (app) => {
      await openUnlock(app);
      await tapBuy(app);
    },
    "unlock-success": async (app) => {
      await app.passParentalGate();
      await app.waitForText(app.t("unlock.successTitle"));
    },
    "home-unlocked": async (app) => {
      await app.tapButton(app.t("unlock.startLearning"));
      await app.openTab("Home");
    },
  },

  storeErrors: {
    "unlock-unavailable": (app) => openUnlock(app, { billingProduct: "unavailable" }),
    "unlock-offline": (app) => openUnlock(app, { billingProduct: "connection" }),
    "unlock-cancelled": (app) => buyBook(app, { billingBuy: "cancelled" }),
    "unlock-failed": (app) => buyBook(app, { billingBuy: "error" }),
    "unlock-pending": (app) => buyBook(app, { billingDelayMs: "600000" }),
  },
};
