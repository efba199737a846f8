import { startApiAndExpo } from "./startApiAndExpo";

void startApiAndExpo("tsx dev/stub-server/main.ts");
