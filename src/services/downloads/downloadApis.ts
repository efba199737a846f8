import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { createAudioApi, type AudioApi } from "@/src/api/audioApi";

export type DownloadApis = {
  createAudioApi: (apiUrl: string) => AudioApi;
  getNetworkState: typeof getNetworkStateAsync;
  addNetworkStateListener: typeof addNetworkStateListener;
  /** Resolves with the hexadecimal digest. */
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
};

export function createDownloadApis(): DownloadApis {
  return {
    createAudioApi,
    getNetworkState: getNetworkStateAsync,
    addNetworkStateListener,
    async computeSha256(bytes) {
      const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
      return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
    },
  };
}
