import { setImmediate } from "node:timers/promises";
import { Hono } from "hono";
import { expect, test } from "vitest";
import { throttleRequests } from "../throttleRequests.ts";

test("handles requestsPerIteration requests in each event loop iteration", async () => {
  let iterationIndex = 0;
  const app = new Hono()
    .use(throttleRequests(2))
    .get("/", (context) => context.json(iterationIndex));

  const responses = Array.from({ length: 5 }, async () => (await app.request("/")).text());
  for (; iterationIndex < 10; iterationIndex += 1) await setImmediate();

  const iterationIndexes = await Promise.all(responses);
  expect(new Set(iterationIndexes).size).toBe(3);
});
