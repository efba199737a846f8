import axios from "axios";

import { createAudioApi } from "../audioApi";

const CATALOGUE = [{ id: "a", audioKey: "a", audioVersion: 2, sha256: "ab", timingHash: "cd" }];

/** Replaces axios's transport, and returns the API with the requests that it makes. */
function createApi(data) {
  const requests = [];
  jest.replaceProperty(axios.defaults, "adapter", async (config) => {
    requests.push(config);
    return { data, status: 200, headers: {}, config };
  });
  return { api: createAudioApi("https://oriole.test"), requests };
}

afterEach(() => jest.restoreAllMocks());

test("parses the catalogue", async () => {
  const { api } = createApi(JSON.stringify(CATALOGUE));

  expect(await api.fetchCatalogue({ timeoutMs: 1 })).toEqual(CATALOGUE);
});

test("rejects a Wi-Fi login page in place of the catalogue", async () => {
  const { api } = createApi("<html>Log in</html>");

  await expect(api.fetchCatalogue({ timeoutMs: 1 })).rejects.toThrow("expected array");
});

test("requests one version of the audio, with the timeout", async () => {
  const { api, requests } = createApi(new ArrayBuffer(1));

  await api.fetchAudio({ audioKey: "a/b", audioVersion: 2 }, { timeoutMs: 30_000 });

  expect(axios.getUri(requests[0])).toBe("https://oriole.test/audio/a%2Fb?v=2");
  expect(requests[0].timeout).toBe(30_000);
});
