import { createSettingsRepository } from "@/src/storage/settingsRepository";
import { createMemoryKeyValueStorage } from "@/src/testFixtures/memoryStorage";

import { loadSettingsStore } from "../settingsStore";

const loadStore = (storage) => loadSettingsStore(createSettingsRepository(storage));

test("starts with both languages, normal speed and the whole lesson", async () => {
  const store = await loadStore(createMemoryKeyValueStorage());

  expect(store.getState()).toMatchObject({ readingMode: "both", speed: 1, playMode: "full" });
});

test("keeps a change across a restart", async () => {
  const storage = createMemoryKeyValueStorage();
  await (await loadStore(storage)).getState().updateSettings({ speed: 1.25 });

  expect((await loadStore(storage)).getState().speed).toBe(1.25);
});

test.each(["3", '"fast"', "{", ""])(
  "resets only the speed when it is stored as %p",
  async (json) => {
    const store = await loadStore(
      createMemoryKeyValueStorage({ "settings/speed": json, "settings/unlocked": "true" }),
    );

    expect(store.getState()).toMatchObject({ speed: 1, unlocked: true });
  },
);

test("restores the saved value when saving fails", async () => {
  const storage = createMemoryKeyValueStorage({ "settings/speed": "0.75" });
  const store = await loadStore(storage);
  storage.multiSet = () => Promise.reject(new Error("disk full"));

  await expect(store.getState().updateSettings({ speed: 1.25 })).rejects.toThrow("disk full");

  expect(store.getState().speed).toBe(0.75);
});
