import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import { AppState } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Sentence } from "@/src/domain/content";
import { getRowVisibility, type RowVisibility } from "@/src/domain/rowVisibility";

import { useServices } from "./useServices";

/** Where a followed sentence comes to rest: 0 is the top of the list and 1 its bottom. */
const VIEW_POSITION = 0.2;

/**
 * Keeps the playing sentence in view until the user scrolls it away. It subscribes to the player
 * outside React, so that a sentence change does not re-render the list.
 */
export function useAutoScroll(
  listRef: RefObject<FlashListRef<Sentence> | null>,
  sentenceIds: string[],
) {
  const { playerStore } = useServices();
  const isMotionReduced = useReducedMotion();
  /** The side of the viewport on which the user has left the playing sentence. */
  const [offscreenSide, setOffscreenSide] = useState<"above" | "below" | null>(null);
  const activeScrollCount = useRef(0);
  const isDragging = useRef(false);

  const getCurrentIndex = () => sentenceIds.indexOf(playerStore.getState().sentenceId ?? "");

  function getCurrentVisibility(): RowVisibility | undefined {
    const list = listRef.current;
    const index = getCurrentIndex();
    const row = index >= 0 ? list?.getLayout(index) : undefined;
    if (!list || !row) return undefined;
    const viewportY = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    return getRowVisibility(row, { y: viewportY, height: list.getWindowSize().height });
  }

  function updateOffscreenSide() {
    const visibility = getCurrentVisibility();
    setOffscreenSide(visibility === "above" || visibility === "below" ? visibility : null);
  }

  async function scrollToCurrentSentence() {
    setOffscreenSide(null);
    activeScrollCount.current += 1;
    await listRef.current?.scrollToIndex({
      index: getCurrentIndex(),
      viewPosition: VIEW_POSITION,
      animated: !isMotionReduced,
    });
    activeScrollCount.current -= 1;
  }

  const followCurrentSentence = useEffectEvent(() => {
    if (AppState.currentState === "background") return;
    const visibility = getCurrentVisibility();
    if (offscreenSide || isDragging.current) updateOffscreenSide();
    else if (visibility && visibility !== "full") void scrollToCurrentSentence();
  });

  useEffect(() => {
    const unsubscribe = playerStore.subscribe((state, previousState) => {
      if (state.sentenceId !== previousState.sentenceId) followCurrentSentence();
    });
    const appStateSubscription = AppState.addEventListener("change", () => followCurrentSentence());
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [playerStore]);

  return {
    offscreenSide,
    scrollToCurrentSentence,
    scrollHandlers: {
      onScroll() {
        if (activeScrollCount.current === 0) updateOffscreenSide();
      },
      onScrollBeginDrag() {
        isDragging.current = true;
      },
      onScrollEndDrag() {
        isDragging.current = false;
      },
    },
  };
}
