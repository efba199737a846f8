import { setImmediate } from "node:timers/promises";
import type { MiddlewareHandler } from "hono";
import pLimit from "p-limit";

/**
 * Node accepts one new connection in each event loop iteration. When an iteration answers hundreds
 * of open connections, a new client waits many seconds to be accepted, so iterations are kept short.
 */
export function throttleRequests(requestsPerIteration: number): MiddlewareHandler {
  const limit = pLimit(requestsPerIteration);
  return async (_context, next) => {
    await limit(() => setImmediate());
    await next();
  };
}
