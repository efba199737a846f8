import type { QuestionType } from "../../../src/domain/content";
import type { AppDriver } from "../appDriver";
import type { StateSequence } from "../screenStates";

/** Goes to the next question, or to a new round after the last one. */
async function advanceQuestion(app: AppDriver) {
  const isLastQuestion = await app.getButton(app.t("practice.seeResults")).isVisible();
  await app.getNextButton().tap();
  if (!isLastQuestion) return;
  await app.tapButton(app.t("common.done"));
  await app.tapButton(app.t("newWords.wordTest"));
  await app.page.getByRole("group", { name: app.t("wordTest.options") }).waitFor();
}

async function advanceToType(app: AppDriver, type: QuestionType) {
  while (!(await app.page.getByText(app.t(`wordTest.instructions.${type}`)).isVisible())) {
    await app.answerQuestion();
    await advanceQuestion(app);
  }
}

async function answerUntil(app: AppDriver, isCorrect: boolean) {
  while ((await app.answerQuestion()) !== isCorrect) await advanceQuestion(app);
}

async function submitSpelling(app: AppDriver, text: string) {
  await app.page.getByRole("textbox").fill(text);
  await app.tapButton(app.t("spelling.check"));
}

export const PRACTICE_STATES: Record<string, StateSequence> = {
  newWords: {
    "new-words-empty": async (app) => {
      await app.open();
      await app.openTab("NewWords");
    },
    "mistakes-empty": (app) => app.tapButton(app.t("mistakes.title")),
    "new-words-filled": async (app) => {
      await app.goBack();
      await app.addNewWords(["library", "dinosaur", "playground"]);
      await app.openTab("NewWords");
    },
    "new-words-undo": async (app) => {
      await app.tapButton(app.t("newWords.edit"));
      await app.tapButton(app.t("newWords.deleteWord", { text: "library" }));
    },
    "spelling-question": async (app) => {
      await app.openEntry("playground");
      await app.tapButton(app.t("wordPopup.spell"));
    },
    "spelling-hint": async (app) => {
      await submitSpelling(app, "playgrownd");
      await submitSpelling(app, "playgrand");
    },
    "spelling-reveal": (app) => submitSpelling(app, "pleyground"),
  },

  wordTest: {
    "test-english": async (app) => {
      await app.open();
      await app.addNewWords(["shadow"]);
      await app.openTab("NewWords");
      await app.tapButton(app.t("newWords.wordTest"));
      await app.page.getByRole("group", { name: app.t("wordTest.options") }).waitFor();
      await advanceToType(app, "enToZh");
    },
    "test-chinese": (app) => advanceToType(app, "zhToEn"),
    "test-audio": (app) => advanceToType(app, "audio"),
    "test-correct": (app) => answerUntil(app, true),
    "test-incorrect": async (app) => {
      await advanceQuestion(app);
      await answerUntil(app, false);
    },
    "test-summary": async (app) => {
      await advanceQuestion(app);
      await app.finishTest();
    },
    "mistakes-filled": async (app) => {
      await app.tapButton(app.t("common.done"));
      await app.tapButton(app.t("mistakes.title"));
    },
    "progress-in-use": async (app) => {
      await app.goBack();
      await app.openTab("Progress");
    },
    "progress-new-words": async (app) => {
      await app.tapRadio(app.t("progress.lists.newWords"));
      await app.scrollToEnd();
    },
  },

  cloze: {
    "cloze-choosing": async (app) => {
      await app.open();
      await app.tapButton("Saturday at the Library");
      await app.tapButton(app.t("cloze.title"));
      await app.fillBlank();
    },
    "cloze-leave-dialog": (app) => app.tapButton(app.t("cloze.exit")),
    "cloze-scored": async (app) => {
      await app.tapButton(app.t("cloze.stay"));
      await app.finishCloze();
    },
  },

  dictation: {
    "unit-revision": async (app) => {
      await app.open();
      await app.page
        .getByRole("button", { name: app.t("unitReview.link") })
        .first()
        .tap();
    },
    "dictation-setup": (app) => app.tapButton(app.t("dictation.title")),
    "dictation-reading": (app) =>
      app.page.getByRole("button", { name: /^(Start Unit 1|开始听写)/ }).tap(),
    "dictation-finished": async (app) => {
      while (!(await app.getButton(app.t("dictation.showAnswers")).isVisible())) {
        await app.tapButton(app.t("dictation.next"));
      }
    },
    "dictation-answer-sheet": async (app) => {
      await app.tapButton(app.t("dictation.showAnswers"));
      await app.page.getByRole("checkbox").nth(1).tap();
    },
    "dictation-summary": async (app) => {
      await app.tapButton(app.t("dictation.save"));
      await app.waitForText(app.t("practice.correctWords"));
    },
  },
};
