import { expect, FREE_LESSONS, listSentences, test } from "./support/playbackFixtures";

const [lesson] = FREE_LESSONS;
const sentence = listSentences(lesson)[1];
const OFFLINE_MESSAGE = "Connect once to download this lesson's audio.";
const RETRY_MESSAGE = "The audio didn't download. Try again.";
const CORS_HEADERS = { "access-control-allow-origin": "*" };

const getDownloadProgress = (page) => page.getByRole("progressbar", { name: "Audio download" });

/** Holds each audio request until the returned function is called. */
async function holdAudioRequests(page, apiUrl) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`${apiUrl}/audio/**`, async (route) => {
    await released;
    await route.continue();
  });
  return release;
}

async function playSentence(reader) {
  await reader.getRow(sentence).tap();
  await reader.expectPlaying(sentence);
}

test("a tap during the download plays when it ends", async ({ page, apiUrl, openApp, reader }) => {
  const releaseRequests = await holdAudioRequests(page, apiUrl);
  await openApp();
  await reader.openLesson(lesson);
  await expect(getDownloadProgress(page)).toBeVisible();
  await reader.getRow(sentence).tap();
  await expect(reader.getRow(sentence)).toHaveAttribute("aria-current", "true");

  releaseRequests();

  await reader.expectPlaying(sentence);
});

test("offline, the text is readable and the audio arrives on reconnection", async ({
  page,
  context,
  openApp,
  reader,
}) => {
  await openApp();
  await expect(page.getByRole("tab", { selected: true })).toBeVisible();
  await context.setOffline(true);

  await reader.openLesson(lesson);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(reader.getRow(sentence)).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeHidden();
  await playSentence(reader);
});

const FAULTS = {
  "status 500": (route) => route.fulfill({ status: 500, headers: CORS_HEADERS }),
  "an unreachable server": (route) => route.abort(),
  "a Wi-Fi login page": (route) => route.fulfill({ headers: CORS_HEADERS, body: "<html>Log in" }),
};

for (const [faultName, handleRoute] of Object.entries(FAULTS)) {
  test(`Retry downloads the lesson after ${faultName}`, async ({
    page,
    apiUrl,
    openApp,
    reader,
  }) => {
    await page.route(`${apiUrl}/**`, handleRoute);
    await openApp();
    await reader.openLesson(lesson);
    await expect(page.getByText(RETRY_MESSAGE)).toBeVisible();
    await page.unrouteAll();

    await reader.getButton("Retry").tap();

    await expect(page.getByText(RETRY_MESSAGE)).toBeHidden();
    await playSentence(reader);
  });
}

test("a cached lesson plays after a reload with the server unreachable", async ({
  page,
  apiUrl,
  openApp,
  reader,
}) => {
  await openApp();
  await reader.openLesson(lesson);
  await playSentence(reader);
  await page.route(`${apiUrl}/**`, (route) => route.abort());

  await page.reload();
  await reader.openLesson(lesson);

  await playSentence(reader);
  await expect(page.getByText(RETRY_MESSAGE)).toBeHidden();
});

test("a reload in mid-download leaves the lesson missing, and it downloads again", async ({
  page,
  apiUrl,
  openApp,
  reader,
}) => {
  await page.route(`${apiUrl}/audio/**`, () => {}, { times: 1 });
  await openApp();
  const audioRequest = page.waitForRequest(`${apiUrl}/audio/**`);
  await reader.openLesson(lesson);
  await audioRequest;

  await page.reload();

  await expect(reader.getButton(`Download ${lesson.title}`)).toBeVisible();
  await reader.openLesson(lesson);
  await playSentence(reader);
});
