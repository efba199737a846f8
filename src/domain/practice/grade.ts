export type Grade = { name: "low" | "fair" | "good" | "perfect"; starCount: number };

/** `score` is a percentage. */
export function getGrade(score: number): Grade {
  if (score === 100) return { name: "perfect", starCount: 3 };
  if (score >= 80) return { name: "good", starCount: 2 };
  if (score >= 50) return { name: "fair", starCount: 1 };
  return { name: "low", starCount: 0 };
}
