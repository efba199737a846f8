import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/src/testFixtures/renderApp";

import { SentenceFrame } from "../SentenceFrame";

jest.mock("../SentenceFrame", () => ({
  SentenceFrame: jest.fn(jest.requireActual("../SentenceFrame").SentenceFrame),
}));

let services;
let user;
let sentences;

beforeEach(async () => {
  ({ services, user } = await renderApp());
  sentences = services.book.getSentences("height-chart");
  await pressButton(/^The Marks on the Door/);
  await waitFor(() => expect(services.doubles.audio.getPlaylist()).toBeDefined());
});

const pressButton = async (name) => user.press(await screen.findByRole("button", { name }));
const pressRadio = async (name) => user.press(await screen.findByRole("radio", { name }));
const getRow = (sentence) => screen.getByLabelText(sentence.zh, { exact: false });
const getPlayerState = () => services.playerStore.getState();

function runRowAction(sentence, actionName) {
  return fireEvent(getRow(sentence), "accessibilityAction", { nativeEvent: { actionName } });
}

test("plays the sentence that a screen reader activates", async () => {
  await runRowAction(sentences[2], "activate");

  expect(getPlayerState()).toMatchObject({ sentenceId: sentences[2].id, status: "playing" });
});

test("plays the sentence that VoiceOver double-taps", async () => {
  await fireEvent(getRow(sentences[2]), "accessibilityTap");

  expect(getPlayerState()).toMatchObject({ sentenceId: sentences[2].id, status: "playing" });
});

test("gives a screen reader the position in the lesson", async () => {
  await runRowAction(sentences[2], "activate");

  expect(screen.getByRole("progressbar", { value: { now: 3 } })).toBeOnTheScreen();
});

describe("the word popup", () => {
  beforeEach(async () => {
    const { accessibilityActions } = getRow(sentences[0]).props;
    const action = accessibilityActions.find(({ label }) => label === "Look up classroom");
    await runRowAction(sentences[0], action.name);
  });

  test("opens through a screen reader's action", async () => {
    expect(await screen.findByRole("heading", { name: "classroom" })).toBeOnTheScreen();
  });

  test("hides the lesson from a screen reader", () => {
    expect(screen.queryByLabelText(sentences[0].zh, { exact: false })).not.toBeOnTheScreen();
  });

  test("closes on a back navigation, and the lesson stays open", async () => {
    await fireEvent.press(screen.getAllByLabelText("Back", { includeHiddenElements: true }).at(-1));

    expect(screen.queryByRole("heading", { name: "classroom" })).not.toBeOnTheScreen();
    expect(getRow(sentences[0])).toBeOnTheScreen();
  });
});

test("re-renders only the two rows involved in a sentence change", async () => {
  await runRowAction(sentences[0], "activate");
  SentenceFrame.mockClear();

  await pressButton("Next sentence");

  const renderedIds = new Set(SentenceFrame.mock.calls.map(([props]) => props.sentence.id));
  expect(renderedIds).toEqual(new Set([sentences[0].id, sentences[1].id]));
});

test("shows no English line in the Chinese reading mode", async () => {
  await pressRadio("Chinese");

  expect(screen.queryByText("classroom")).toBeNull();
  expect(screen.getByRole("heading", { name: "门上的记号" })).toBeOnTheScreen();
});

test("applies a chosen speed to the playing audio", async () => {
  await pressButton("Play");

  await pressButton("Speed: 1.0×");
  await pressRadio(/^0\.75×/);

  expect(services.doubles.audio.getPlaylist().rate).toBe(0.75);
});

test("follows the player into another lesson", async () => {
  await pressButton("Play");

  await act(() => services.lessonPlayer.playSentence("library-saturday-01"));

  expect(await screen.findByRole("heading", { name: "Saturday at the Library" })).toBeOnTheScreen();
});

test("plays from a sentence that was opened from a word's entry", async () => {
  await runRowAction(sentences[0], "activate");
  const { accessibilityActions } = getRow(sentences[2]).props;
  await runRowAction(
    sentences[2],
    accessibilityActions.find(({ label }) => label === "Look up than").name,
  );
  await pressButton(/sentences/);
  await pressButton(/^Unit 1.*Toby and I are both shorter/);

  await pressButton("Play");

  await waitFor(() => expect(getPlayerState().sentenceId).toBe(sentences[4].id));
});

test("stops showing the hint once it is dismissed", async () => {
  await pressButton("Got it");

  expect(screen.queryByText(/Hold a word/)).toBeNull();
});

describe("recitation", () => {
  beforeEach(async () => {
    await pressButton("Practise");
    await pressButton(/^Recite/);
  });

  test("has only the initials in a row's text and label", () => {
    expect(getRow(sentences[0])).toHaveAccessibleName(`T a l o l m o t o c d ${sentences[0].zh}`);
    expect(screen.queryByText("classroom")).toBeNull();
  });

  test("reveals only the sentence that is tapped", async () => {
    await runRowAction(sentences[0], "activate");

    expect(screen.getByText("classroom")).toBeOnTheScreen();
    expect(getRow(sentences[1])).toHaveAccessibleName(`E c p i m h W f ${sentences[1].zh}`);
  });

  test("conceals revealed sentences again on request", async () => {
    await runRowAction(sentences[0], "activate");

    await pressButton("Hide all again");

    expect(screen.queryByText("classroom")).toBeNull();
  });
});
