import { useKeepAwake } from "@/src/hooks/useKeepAwake";
import { usePlayerState } from "@/src/hooks/usePlayer";

/** A component of its own, so that a change of the player's status re-renders nothing else. */
export function KeepAwakeDuringLesson() {
  useKeepAwake(usePlayerState((state) => state.status === "playing"));
  return null;
}
