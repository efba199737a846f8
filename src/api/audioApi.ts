import { create as createHttpClient } from "axios";
import * as v from "valibot";

import type { components, operations } from "./generated/schema";

export type CatalogueLesson = components["schemas"]["CatalogueLesson"];

type RequestOptions = { timeoutMs: number; signal?: AbortSignal };

export type AudioApi = {
  fetchCatalogue: (options: RequestOptions) => Promise<CatalogueLesson[]>;
  fetchAudio: (
    version: Pick<CatalogueLesson, "audioKey" | "audioVersion">,
    options: RequestOptions & { onProgress: (loadedByteCount: number) => void },
  ) => Promise<Uint8Array<ArrayBuffer>>;
};

const catalogueSchema: v.GenericSchema<CatalogueLesson[]> = v.array(
  v.object({
    id: v.string(),
    audioKey: v.string(),
    audioVersion: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
    sha256: v.string(),
    timingHash: v.string(),
  }),
  "Invalid response to GET /lessons: expected array",
);

export function createAudioApi(apiUrl: string): AudioApi {
  const client = createHttpClient({ baseURL: apiUrl });

  return {
    async fetchCatalogue({ timeoutMs, signal }) {
      const response = await client.get("/lessons", { timeout: timeoutMs, signal });
      return v.parse(catalogueSchema, response.data);
    },

    async fetchAudio({ audioKey, audioVersion }, { timeoutMs, signal, onProgress }) {
      const params: operations["getAudio"]["parameters"]["query"] = { v: audioVersion };
      const response = await client.get<ArrayBuffer>(`/audio/${encodeURIComponent(audioKey)}`, {
        params,
        responseType: "arraybuffer",
        timeout: timeoutMs,
        signal,
        onDownloadProgress: (event) => onProgress(event.loaded),
      });
      return new Uint8Array(response.data);
    },
  };
}
