import { createHash } from "node:crypto";

import { memoize } from "es-toolkit/function/memoize";

import { createSilentAudio } from "@/src/domain/audioClip";
import { FRAME_BYTE_LENGTH, FRAME_DURATION_MS } from "@/src/domain/audioFormat";

const LABEL_OFFSET = 4;

export function computeSha256(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Each frame is labelled with its origin, so that a test can tell what is audible. */
export function buildLessonAudio({ lessonIndex, durationMs, audioVersion }) {
  const audio = createSilentAudio(durationMs);
  for (let frameIndex = 0; frameIndex * FRAME_DURATION_MS < durationMs; frameIndex++) {
    const label = [audioVersion, lessonIndex, frameIndex >> 8, frameIndex & 0xff];
    audio.set(label, frameIndex * FRAME_BYTE_LENGTH + LABEL_OFFSET);
  }
  return audio;
}

/** Null for a frame of inserted silence. */
export function readFrameLabel(audio, positionMs) {
  const offset = Math.floor(positionMs / FRAME_DURATION_MS) * FRAME_BYTE_LENGTH + LABEL_OFFSET;
  const [audioVersion, lessonIndex, highByte, lowByte] = audio.subarray(offset);
  if (!audioVersion) return null;
  return { audioVersion, lessonIndex, timeMs: (highByte * 256 + lowByte) * FRAME_DURATION_MS };
}

const getLessonAudio = memoize(
  (description) => {
    const bytes = buildLessonAudio(description);
    return { bytes, sha256: computeSha256(bytes) };
  },
  { getCacheKey: JSON.stringify },
);

/** Stands in for `AudioApi` and the network. It publishes labelled silence for each lesson. */
export function createAudioServerDouble(lessons) {
  const networkListeners = [];
  const heldRequests = new Set();

  const getAudio = (audioKey, audioVersion) => {
    const lessonIndex = lessons.findIndex((lesson) => lesson.audioKey === audioKey);
    return getLessonAudio({
      lessonIndex,
      durationMs: lessons[lessonIndex].durationMs,
      audioVersion,
    });
  };

  function waitForRelease({ timeoutMs, signal, onProgress }) {
    return new Promise((resolve, reject) => {
      const request = { resolve, reject, timeoutMs, onProgress };
      heldRequests.add(request);
      signal?.addEventListener("abort", () => reject(new Error("Request was cancelled")));
    });
  }

  function assertReachable({ signal }) {
    if (signal?.aborted) throw new Error("Request was cancelled");
    if (!server.networkState.isConnected || server.isDown) throw new Error("Network Error");
  }

  const server = {
    networkState: { isConnected: true, isInternetReachable: true },
    isDown: false,
    isHoldingAudio: false,
    isHoldingCatalogue: false,
    failingAudioKeys: new Set(),
    /** Maps a lesson id to the catalogue fields that differ from the bundled lesson. */
    catalogueOverrides: {},
    transformBody: (bytes) => bytes,
    audioRequests: [],
    heldRequests,

    releaseRequests() {
      server.isHoldingAudio = server.isHoldingCatalogue = false;
      heldRequests.forEach((request) => request.resolve());
      heldRequests.clear();
    },

    setConnected(isConnected) {
      server.networkState = { isConnected, isInternetReachable: isConnected };
      networkListeners.forEach((listener) => listener(server.networkState));
    },

    async fetchCatalogue(options) {
      if (server.isHoldingCatalogue) await waitForRelease(options);
      assertReachable(options);
      return lessons.map((lesson) => {
        const { id, audioKey, audioVersion, timingHash } = {
          ...lesson,
          ...server.catalogueOverrides[lesson.id],
        };
        const { sha256 } = getAudio(audioKey, audioVersion);
        return { id, audioKey, audioVersion, timingHash, sha256 };
      });
    },

    async fetchAudio({ audioKey, audioVersion }, options) {
      server.audioRequests.push({ audioKey, audioVersion });
      if (server.isHoldingAudio) await waitForRelease(options);
      assertReachable(options);
      if (server.failingAudioKeys.has(audioKey)) throw new Error("Request failed with status 500");
      return server.transformBody(getAudio(audioKey, audioVersion).bytes.slice());
    },

    deviceApis: {
      createAudioApi: () => server,
      getNetworkState: async () => server.networkState,
      addNetworkStateListener: (listener) => networkListeners.push(listener),
      computeSha256: async (bytes) => computeSha256(bytes),
    },
  };
  return server;
}
