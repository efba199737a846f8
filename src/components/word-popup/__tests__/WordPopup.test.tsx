import { act, screen, waitFor } from "@testing-library/react-native";

import { buildNewWord } from "@/src/testFixtures/builders";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderWithServices } from "@/src/testFixtures/renderWithServices";

import { WordPanel } from "../WordPanel";
import { InlineWordPopup, WordPopup } from "../WordPopup";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function findToken(sentenceId, surface) {
  return services.book.getTokens(sentenceId).find((token) => token.surface === surface);
}

function renderPopup(lookup) {
  return renderWithServices(<WordPopup lookup={lookup} onClose={() => {}} />, services);
}

const getButton = (name) => screen.getByRole("button", { name });
const getWordAudioKey = () => services.playerStore.getState().wordAudioKey;
const getPlayerStatus = () => services.playerStore.getState().status;

async function startLesson() {
  services.lessonPlayer.playSentence("library-saturday-02");
  await waitFor(() => expect(getPlayerStatus()).toBe("playing"));
}

describe("the entry", () => {
  test.each([
    { sentenceId: "birthday-noodles-09", surface: "left", headword: "leave", phonetic: "/left/" },
    { sentenceId: "camping-map-04", surface: "left", headword: "left", phonetic: "/left/" },
    { sentenceId: "library-saturday-05", surface: "read", headword: "read", phonetic: "/red/" },
  ])(
    "is $headword for $surface in $sentenceId",
    async ({ sentenceId, surface, headword, phonetic }) => {
      await renderPopup(findToken(sentenceId, surface));

      expect(screen.getByRole("heading", { name: headword })).toBeOnTheScreen();
      expect(screen.getByText(phonetic)).toBeOnTheScreen();
    },
  );

  test.each([
    { sentenceId: "library-saturday-01", expected: ["verb", "noun"] },
    { sentenceId: "library-saturday-14", expected: ["noun", "verb"] },
  ])("lists the sense that $sentenceId uses first", async ({ sentenceId, expected }) => {
    await renderPopup(findToken(sentenceId, "answer"));

    expect(screen.getAllByText(/^(noun|verb)$/).map(({ children }) => children[0])).toEqual(
      expected,
    );
  });

  test("spells out a contraction", async () => {
    await renderPopup(findToken("library-saturday-01", "didn't"));

    expect(screen.getByText("= did not")).toBeOnTheScreen();
  });

  test("opens the phrase that the pressed word is part of", async () => {
    const { user } = await renderPopup(findToken("old-photo-04", "hall"));

    await user.press(getButton(/^Part of a phrase here/));

    expect(screen.getByRole("heading", { name: "dining hall" })).toBeOnTheScreen();
  });

  test("returns to a phrase from one of its words", async () => {
    const { user } = await renderPopup({ wordId: "dining hall" });
    await user.press(getButton("hall"));

    await user.press(getButton("Back to dining hall"));

    expect(screen.getByRole("heading", { name: "dining hall" })).toBeOnTheScreen();
  });

  test("offers no spelling for a numeral", async () => {
    await renderPopup({ wordId: "1.65" });

    expect(screen.queryByRole("button", { name: "Spell it" })).toBeNull();
  });

  test("is replaced in the panel when another word is looked up", async () => {
    const renderPanel = (wordId) => <WordPanel isOpen lookup={{ wordId }} onClose={() => {}} />;
    const { user, rerender } = await renderWithServices(renderPanel("dining hall"), services);
    await user.press(getButton("hall"));

    await rerender(renderPanel("library"));

    expect(screen.getByRole("heading", { name: "library" })).toBeOnTheScreen();
  });
});

describe("audio", () => {
  test("pronounces the pressed form on opening", async () => {
    await renderPopup(findToken("library-saturday-05", "read"));

    const pastForm = services.book.getWord("read").forms.find(({ label }) => label === "past");
    expect(getWordAudioKey()).toBe(pastForm.audioKey);
  });

  test("plays the example", async () => {
    const { user } = await renderPopup({ wordId: "library" });

    await user.press(getButton(/^Play example/));

    expect(getWordAudioKey()).toBe(services.book.getWord("library").exampleAudioKey);
  });

  test("releases the word's player on closing", async () => {
    const { unmount } = await renderPopup({ wordId: "library" });

    await unmount();

    expect(services.doubles.audio.players.size).toBe(0);
  });

  test("pauses the lesson until it closes", async () => {
    await startLesson();
    const { unmount } = await renderPopup({ wordId: "library" });
    expect(getPlayerStatus()).toBe("paused");

    await unmount();

    await waitFor(() => expect(getPlayerStatus()).toBe("playing"));
  });

  test("resumes a lesson that was playing at the panel's second lookup", async () => {
    const renderPanel = (wordId) => <WordPanel isOpen lookup={{ wordId }} onClose={() => {}} />;
    const { rerender, unmount } = await renderWithServices(renderPanel("library"), services);
    await act(() => services.lessonPlayer.playSentence("library-saturday-02"));
    await waitFor(() => expect(getPlayerStatus()).toBe("playing"));
    await rerender(renderPanel("answer"));

    await unmount();

    expect(getPlayerStatus()).toBe("playing");
  });

  test.each([
    ["sheet", InlineWordPopup],
    ["panel", WordPanel],
  ])("leaves the lesson playing while the %s is rendered but not open", async (_name, Popup) => {
    await startLesson();

    await renderWithServices(
      <Popup isOpen={false} lookup={{ wordId: "library" }} onClose={() => {}} />,
      services,
    );

    expect(services.playerStore.getState()).toMatchObject({
      status: "playing",
      wordAudioKey: null,
    });
  });

  test("leaves a paused lesson paused on closing", async () => {
    await startLesson();
    services.lessonPlayer.pause();
    const { unmount } = await renderPopup({ wordId: "library" });

    await unmount();

    expect(getPlayerStatus()).toBe("paused");
  });
});

describe("the book's sentences", () => {
  async function openSentences(wordId) {
    const view = await renderPopup({ wordId });
    await view.user.press(getButton(/of the book$/));
    return view;
  }

  test("open in the Reader", async () => {
    const { user, getCurrentRoute } = await openSentences("library");

    await user.press(getButton(/You stayed in a library all day/));

    expect(getCurrentRoute()).toMatchObject({
      name: "Reader",
      params: { lessonId: "library-saturday", sentenceId: "library-saturday-04" },
    });
  });

  test("are not buttons in a locked lesson", async () => {
    await openSentences("cheetah");

    expect(screen.getAllByText("Locked · Racing a Cheetah")).not.toHaveLength(0);
    expect(screen.queryByRole("button", { name: /Racing a Cheetah/ })).toBeNull();
  });

  test("become buttons when the book is unlocked", async () => {
    await openSentences("cheetah");

    await act(() => services.settingsStore.getState().updateSettings({ unlocked: true }));

    expect(screen.getAllByRole("button", { name: /Racing a Cheetah/ })).not.toHaveLength(0);
  });

  test("are shown ten at a time", async () => {
    const { user } = await openSentences("the");

    await user.press(getButton("Show more"));

    expect(screen.getAllByRole("button", { name: /^Unit \d/ })).toHaveLength(20);
  });
});

describe("actions", () => {
  test("adding a form stores its headword", async () => {
    const { user } = await renderPopup(findToken("library-saturday-07", "saw"));

    await user.press(getButton("Add to New Words"));

    await screen.findByRole("button", { name: "Remove from New Words" });
    expect(await services.newWordRepository.listNewWords()).toMatchObject([{ wordId: "see" }]);
  });

  test("adding back a removed word keeps its mastery", async () => {
    const record = buildNewWord({ wordId: "library", correctCount: 2, mastery: 50 });
    await services.newWordRepository.restoreNewWord(record);
    const { user } = await renderPopup({ wordId: "library" });
    await user.press(await screen.findByRole("button", { name: "Remove from New Words" }));

    await user.press(await screen.findByRole("button", { name: "Add to New Words" }));

    await screen.findByRole("button", { name: "Remove from New Words" });
    expect(await services.newWordRepository.listNewWords()).toEqual([record]);
  });

  test("a failed save is shown inside the sheet", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    jest.spyOn(services.newWordRepository, "addNewWords").mockRejectedValue(new Error("disk full"));
    const { user } = await renderPopup({ wordId: "library" });

    await user.press(getButton("Add to New Words"));

    expect(await screen.findByRole("alert")).toHaveTextContent(/wasn't saved/);
  });

  test.each([
    { label: "Test me", routeName: "WordTest" },
    { label: "Spell it", routeName: "Spelling" },
  ])("$label starts $routeName on the word", async ({ label, routeName }) => {
    const { user, getCurrentRoute } = await renderPopup({ wordId: "library" });

    await user.press(getButton(label));

    expect(getCurrentRoute()).toMatchObject({
      name: routeName,
      params: { source: { kind: "word", wordId: "library" } },
    });
  });
});
