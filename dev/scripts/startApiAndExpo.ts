import { concurrently } from "concurrently";
import { retry } from "es-toolkit";
import getPort, { portNumbers } from "get-port";

import { ROOT_DIRECTORY } from "./processes";

const DEFAULT_API_PORT = 3000;
const DEFAULT_METRO_PORT = 8081;
const POLL_INTERVAL_MS = 500;

/** Runs `apiCommand` with PORT set, and Metro for the dev entry, until either of them exits. */
export async function startApiAndExpo(apiCommand: string): Promise<never> {
  const apiPort = await findFreePort(process.env.PORT ?? DEFAULT_API_PORT);
  const metroPort = await findFreePort(process.env.RCT_METRO_PORT ?? DEFAULT_METRO_PORT);

  const { result } = concurrently(
    [
      { command: apiCommand, env: { PORT: apiPort } },
      {
        command: `expo start dev --dev-client --port ${metroPort}`,
        env: { EXPO_OFFLINE: "1", EXPO_PUBLIC_API_PORT: apiPort },
      },
    ],
    // Expo shows its QR code and takes key commands only when it has the terminal itself.
    {
      cwd: ROOT_DIRECTORY,
      raw: true,
      killOthersOn: ["success", "failure"],
      successCondition: "first",
    },
  );
  void printAddressesWhenReady(`http://localhost:${apiPort}`, `http://localhost:${metroPort}`);

  const exitCode = await result.then(
    () => 0,
    () => 1,
  );
  process.exit(exitCode);
}

function findFreePort(preferredPort: string | number): Promise<number> {
  return getPort({ port: portNumbers(Number(preferredPort), Number(preferredPort) + 20) });
}

async function printAddressesWhenReady(apiUrl: string, metroUrl: string) {
  await retry(() => Promise.all([fetch(`${apiUrl}/health`), fetch(`${metroUrl}/status`)]), {
    delay: POLL_INTERVAL_MS,
  });
  console.log(`\nBrowser preview: ${metroUrl}\nAPI server:      ${apiUrl}\nCtrl-C stops both.\n`);
}
