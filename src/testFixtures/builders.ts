export function buildLesson(overrides = {}) {
  const id = overrides.id ?? "lesson";
  return {
    id,
    unit: 1,
    order: 1,
    title: `Title of ${id}`,
    titleZh: `${id} 的标题`,
    isFree: true,
    audioKey: id,
    audioVersion: 1,
    sha256: "",
    timingHash: `${id}-timing`,
    byteLength: 0,
    durationMs: 0,
    sentenceIds: [1, 2, 3, 4].map((order) => `${id}-${order}`),
    ...overrides,
  };
}

export function buildProgress(overrides = {}) {
  return {
    lessonId: "lesson",
    playedSentenceIds: [],
    lastSentenceId: null,
    clozeBestScore: null,
    studySeconds: 0,
    lastOpenedAt: 0,
    ...overrides,
  };
}

export function buildNewWord(overrides = {}) {
  return {
    wordId: "library",
    addedAt: 0,
    correctCount: 0,
    wrongCount: 0,
    lastTestedAt: null,
    mastery: 0,
    studySeconds: 0,
    ...overrides,
  };
}
