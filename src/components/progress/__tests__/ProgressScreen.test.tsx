import { act, screen } from "@testing-library/react-native";

import { changeAppState } from "@/src/testFixtures/appState";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderWithServices } from "@/src/testFixtures/renderWithServices";

import { ProgressScreen } from "../ProgressScreen";

const DAY_MS = 24 * 60 * 60_000;
const WEDNESDAY_NOON = Date.parse("2027-03-10T12:00+08:00");

const findGroup = (name) => screen.findByRole("group", { name });

async function createServices() {
  const clock = { time: WEDNESDAY_NOON };
  const services = await createTestServices({ device: { getTime: () => clock.time } });
  const [lesson] = services.book.lessons;

  function addListening({ minutes, daysAgo = 0, wordId = null }) {
    const startedAt = WEDNESDAY_NOON - daysAgo * DAY_MS;
    const seconds = minutes * 60;
    const sessionId = services.device.createId();
    const times = { startedAt, endedAt: startedAt + seconds * 1000, seconds };
    return services.studyRepository.addStudyTime([
      { sessionId, lessonId: lesson.id, wordId, ...times, listeningSeconds: seconds },
    ]);
  }
  return { services, lesson, clock, addListening };
}

const openProgress = (services) => renderWithServices(<ProgressScreen />, services);

test("leads to the book on the first day", async () => {
  const { user, getCurrentRoute } = await openProgress((await createServices()).services);

  await user.press(await screen.findByRole("button", { name: "Choose a lesson" }));

  expect(getCurrentRoute().params).toEqual({ screen: "Home" });
});

test("counts an old session in the total and not in the last 7 days", async () => {
  const { services, addListening } = await createServices();
  await addListening({ minutes: 30, daysAgo: 7 });
  await addListening({ minutes: 8, daysAgo: 6 });

  await openProgress(services);

  expect(await findGroup("Total study time 38 min")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Last 7 days 8 min" })).toBeOnTheScreen();
});

test("lists the lessons heard today", async () => {
  const { services, lesson, addListening } = await createServices();
  await addListening({ minutes: 20, daysAgo: 1 });
  await addListening({ minutes: 4 });

  await openProgress(services);

  expect(await findGroup(`${lesson.title}, 4 min`)).toBeOnTheScreen();
});

test("shows a dictation in today's summary", async () => {
  const { services } = await createServices();
  const answers = [
    { wordId: "library", isCorrect: true },
    { wordId: "answer", isCorrect: false },
  ];
  await services.attemptRepository.recordAnswers({ kind: "spelling", lessonId: null, answers });

  await openProgress(services);

  expect(await findGroup("Spelling and dictation, 1 of 2 right")).toBeOnTheScreen();
});

test("shows a lesson's percentage, minutes and best cloze score", async () => {
  const { services, lesson, addListening } = await createServices();
  await addListening({ minutes: 14 });
  await services.attemptRepository.recordCloze(lesson.id, [
    { wordId: "library", isCorrect: true },
    { wordId: "answer", isCorrect: false },
  ]);

  await openProgress(services);

  expect(await findGroup(`${lesson.title}, 100%, 14 min · Cloze 50%`)).toBeOnTheScreen();
});

test("shows a new word's mastery and study time", async () => {
  const { services, addListening } = await createServices();
  await services.newWordRepository.addNewWords(["library"]);
  const answers = [{ wordId: "library", isCorrect: true }];
  await services.attemptRepository.recordAnswers({ kind: "test", lessonId: null, answers });
  await addListening({ minutes: 2, wordId: "library" });
  const { user } = await openProgress(services);

  await user.press(await screen.findByRole("radio", { name: "New words" }));

  expect(await findGroup(/^library, .*33%.*, 2 min, 1 of 1 right$/)).toBeOnTheScreen();
});

test("shows new study time while it is open", async () => {
  const { services, addListening } = await createServices();
  await openProgress(services);

  await act(() => addListening({ minutes: 3 }));

  expect(await screen.findByRole("heading", { name: "Today 3 min" })).toBeOnTheScreen();
});

test("moves to the new day when the app returns after midnight", async () => {
  const { services, clock, addListening } = await createServices();
  await addListening({ minutes: 12 });
  await openProgress(services);
  await screen.findByRole("img", { name: "Today 12 min" });

  clock.time += DAY_MS;
  await changeAppState("active");

  expect(await screen.findByRole("img", { name: "Wed 12 min" })).toBeOnTheScreen();
});
