/** @jest-environment node */
import { hash } from "node:crypto";

import { BYTES_PER_MS } from "@/src/domain/audioFormat";

import { createStubApp } from "../createStubApp";

const lessons = [
  { id: "short", audioKey: "short", audioVersion: 1, timingHash: "timing-1", durationMs: 48 },
  { id: "long", audioKey: "long", audioVersion: 7, timingHash: "timing-2", durationMs: 2_400 },
];

function createStub(sleep = jest.fn().mockResolvedValue(undefined)) {
  const app = createStubApp({ lessons, sleep });
  return {
    sleep,
    request: app.request,
    setFaults: (query) => app.request(`/faults?${query}`, { method: "PUT" }),
    fetchCatalogue: async () => (await app.request("/lessons")).json(),
    fetchAudio: async () => Buffer.from(await (await app.request("/audio/any?v=1")).arrayBuffer()),
  };
}

test("lists each lesson with its bundled timingHash", async () => {
  expect(await createStub().fetchCatalogue()).toMatchObject([
    { id: "short", audioKey: "short", timingHash: "timing-1" },
    { id: "long", audioKey: "long", timingHash: "timing-2" },
  ]);
});

test("lists an audioVersion above the bundled one", async () => {
  const [, entry] = await createStub().fetchCatalogue();

  expect(entry.audioVersion).toBeGreaterThan(7);
});

test("lists the digest of the audio that it serves", async () => {
  const stub = createStub();

  const [entry] = await stub.fetchCatalogue();

  expect(entry.sha256).toBe(hash("sha256", await stub.fetchAudio()));
});

test("serves audio as long as the longest lesson for any audioKey", async () => {
  expect(await createStub().fetchAudio()).toHaveLength(2_400 * BYTES_PER_MS);
});

test.each([
  ["/lessons", 404],
  ["/lessons", 500],
  ["/audio/short?v=1", 404],
  ["/audio/short?v=1", 500],
])("answers %s with the simulated status %i", async (path, status) => {
  const stub = createStub();

  await stub.setFaults(`status=${status}`);

  expect((await stub.request(path)).status).toBe(status);
});

test("delays a response by delayMs", async () => {
  const stub = createStub();
  await stub.setFaults("delayMs=5000");

  await stub.fetchAudio();

  expect(stub.sleep.mock.calls).toEqual([[5000]]);
});

test("clears the faults when no parameter is given", async () => {
  const stub = createStub();
  await stub.setFaults("status=500");

  await stub.setFaults("");

  expect((await stub.request("/lessons")).status).toBe(200);
});

test.each(["status=418", "delayMs=-1", "delayMs=soon", "delay=5"])(
  "rejects the fault %s",
  async (query) => {
    expect((await createStub().setFaults(query)).status).toBe(400);
  },
);
