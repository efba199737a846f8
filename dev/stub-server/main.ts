import { setTimeout as sleep } from "node:timers/promises";
import { serve } from "@hono/node-server";

import lessons from "@/src/data/generated/lessons.json";

import { createStubApp } from "./createStubApp";

const app = createStubApp({ lessons, sleep });

serve({ fetch: app.fetch, port: Number(process.env.PORT ?? 3000) }, ({ port }) => {
  const faultsUrl = `http://localhost:${port}/faults`;
  console.log(`The stub server answers every lesson with silence. To simulate a fault:
  curl -X PUT "${faultsUrl}?delayMs=5000"
  curl -X PUT "${faultsUrl}?status=500"    # or 404
  curl -X PUT "${faultsUrl}"               # clear`);
});
