import { existsSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY, runOrExit } from "./processes";
import { startApiAndExpo } from "./startApiAndExpo";

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const SERVER_ENV_PATH = path.join(SERVER_DIRECTORY, ".env");

if (!existsSync(path.join(SERVER_DIRECTORY, "node_modules"))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

// The app has to know the PORT that this file may set.
if (existsSync(SERVER_ENV_PATH)) process.loadEnvFile(SERVER_ENV_PATH);

runOrExit("npm run --silent db:create --prefix server");
runOrExit("npm run --silent db:migrate --prefix server");
runOrExit("npm run --silent audio:publish --prefix server -- content/audio");
void startApiAndExpo("npm start --silent --prefix server");
