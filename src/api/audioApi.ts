import { create as createHttpClient } from "axios";
import { z } from "zod";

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

const catalogueSchema: z.ZodType<CatalogueLesson[]> = z.array(
  z.object({
    id: z.string(),
    audioKey: z.string(),
    audioVersion: z.int().nonnegative(),
    sha256: z.string(),
    timingHash: z.string(),
  }),
);

export function createAudioApi(apiUrl: string): AudioApi {
  const client = createHttpClient({ baseURL: apiUrl });

  return {
    async fetchCatalogue({ timeoutMs, signal }) {
      const response = await client.get("/lessons", { timeout: timeoutMs, signal });
      return catalogueSchema.parse(response.data);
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
