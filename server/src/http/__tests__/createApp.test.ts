import { expect } from "vitest";
import { test } from "../../testFixtures/fixtures.ts";

test("/health reports a reachable database", async ({ fetchPath }) => {
  const response = await fetchPath("/health");

  expect(await response.json()).toEqual({ database: "reachable" });
});

test.for([
  ["GET", "/unknown"],
  ["GET", "/audio/"],
  ["POST", "/lessons"],
])("%s %s answers 404 with the JSON error body", async ([method, path], { fetchPath }) => {
  const response = await fetchPath(path!, { method });

  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({
    error: { code: "not_found", message: `No route matches ${method} ${path}` },
  });
});

test("forbids caching an error", async ({ fetchPath }) => {
  const response = await fetchPath("/audio/unknown?v=1");

  expect(response.headers.get("Cache-Control")).toBe("no-store");
});

test.for(["/lessons", "/audio/unknown?v=1", "/audio/unknown", "/unknown"])(
  "allows any origin to read the response of %s",
  async (path, { fetchPath }) => {
    const response = await fetchPath(path);

    expect(response.headers.get("Access-Control-Allow-Origin")).toBe("*");
  },
);

test("allows any origin to read a 304 response", async ({ fetchPath }) => {
  const etag = (await fetchPath("/lessons")).headers.get("ETag")!;

  const response = await fetchPath("/lessons", { headers: { "If-None-Match": etag } });

  expect(response.headers.get("Access-Control-Allow-Origin")).toBe("*");
});
