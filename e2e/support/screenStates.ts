import type { AppDriver } from "./appDriver";
import { PARENT_STATES } from "./states/parentStates";
import { PRACTICE_STATES } from "./states/practiceStates";
import { READING_STATES } from "./states/readingStates";

/** Maps the name of each state to the steps that reach it from the state before. */
export type StateSequence = Record<string, (app: AppDriver) => Promise<unknown>>;

/** Every screen and state. Each sequence starts on a blank page with empty storage. */
export const STATE_SEQUENCES = { ...READING_STATES, ...PRACTICE_STATES, ...PARENT_STATES };
