import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomBytes } from "expo-crypto";
import { getLocales } from "expo-localization";
import { v4 as createUuid } from "uuid";

import type { KeyValueStorage } from "@/src/storage/settingsRepository";
import { openSqlConnection, type SqlConnection } from "@/src/storage/sqlConnection";

import { createDownloadApis, type DownloadApis } from "./downloads/downloadApis";
import { createPlaybackApis, type PlaybackApis } from "./playback/playbackApis";

/** The native modules and ambient values that services use. Tests pass doubles. */
export type DeviceApis = DownloadApis &
  PlaybackApis & {
    openSqlConnection: () => Promise<SqlConnection>;
    keyValueStorage: KeyValueStorage;
    /** Milliseconds since the Unix epoch. */
    getTime: () => number;
    /** Milliseconds since an arbitrary origin. Setting the clock does not affect it. */
    getMonotonicTime: () => number;
    /** A number in [0, 1). */
    getRandom: () => number;
    createId: () => string;
    getLanguageCode: () => string | null;
  };

export function createDeviceApis(): DeviceApis {
  return {
    ...createDownloadApis(),
    ...createPlaybackApis(),
    openSqlConnection,
    keyValueStorage: AsyncStorage,
    getTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    getRandom: () => Math.random(),
    // Hermes has no crypto.getRandomValues for uuid to call.
    createId: () => createUuid({ random: getRandomBytes(16) }),
    getLanguageCode: () => getLocales()[0].languageCode,
  };
}
