import { shuffle, type RandomSource } from "./practice/random";

export const GATE_DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type GateDigit = (typeof GATE_DIGITS)[number];

const CHALLENGE_LENGTH = 4;

/** The digits are distinct, so entering them in reading order never passes. */
export function createGateChallenge(getRandom: RandomSource): GateDigit[] {
  return shuffle(GATE_DIGITS, getRandom).slice(0, CHALLENGE_LENGTH);
}

/** The answer is the challenge in reverse order. */
export function isGateAnswerCorrect(challenge: GateDigit[], answer: GateDigit[]): boolean {
  return [...challenge].reverse().join("") === answer.join("");
}
