import { spawnSync } from "node:child_process";

/** Runs the config plugins, so the result holds the Info.plist and manifest of a native build. */
function resolveAppConfig(environment) {
  return spawnSync("npx expo config --type introspect --json", {
    shell: true,
    encoding: "utf8",
    maxBuffer: 2 ** 24,
    env: { ...process.env, EXPO_OFFLINE: "1", NODE_ENV: "production", ...environment },
  });
}

describe("the release configuration", () => {
  let config;

  beforeAll(() => {
    config = JSON.parse(resolveAppConfig({ EXPO_PUBLIC_API_URL: "https://example.com" }).stdout);
  }, 120_000);

  function listAndroidPermissions({ isRemoved }) {
    return config._internal.modResults.android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  }

  test("plays audio in the background on iOS", () => {
    expect(config.ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  test("plays audio in the background on Android", () => {
    expect(listAndroidPermissions({ isRemoved: false })).toContain(
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    );
  });

  test("supports tablets", () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  test("names Simplified Chinese by its script, which keeps the libraries' Chinese strings", () => {
    expect(config.ios.infoPlist.CFBundleLocalizations).toEqual(["en", "zh-Hans"]);
  });

  test("keeps a sentence's words in order on a right-to-left Android device", () => {
    const [application] = config._internal.modResults.android.manifest.manifest.application;

    expect(application.$["android:supportsRtl"]).toBe("false");
  });

  test("asks iOS for no microphone, photo or tracking permission", () => {
    const keys = Object.keys(config.ios.infoPlist);

    expect(keys.filter((key) => /Microphone|Photo|Tracking/.test(key))).toEqual([]);
  });

  test.each([
    "RECORD_AUDIO",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "com.google.android.gms.permission.AD_ID",
  ])("removes Android's %s permission, whichever library adds it", (permission) => {
    expect(listAndroidPermissions({ isRemoved: true })).toContain(permission);
  });
});
