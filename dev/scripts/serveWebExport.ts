import { exportAndServe } from "./exportAndServe";
import { DEV_DIRECTORY } from "./processes";

exportAndServe(DEV_DIRECTORY, "dist");
