import { useEffect } from "react";

import { Screen } from "@/src/components/ui/Screen";
import { useServices } from "@/src/hooks/useServices";
import { useIsLessonLocked } from "@/src/hooks/useSettings";
import type { ScreenProps } from "@/src/navigation/routes";

import { LessonReader } from "./LessonReader";

export function ReaderScreen({ route, navigation }: ScreenProps<"Reader">) {
  const { lessonId, sentenceId } = route.params;
  const { book, playerStore } = useServices();
  const lesson = book.getLesson(lessonId);
  const isLocked = useIsLessonLocked(lesson);

  useEffect(() => {
    if (isLocked) navigation.replace("Unlock");
  }, [isLocked, navigation]);

  // In bookLoop the player moves on to another lesson, and the Reader goes with it.
  useEffect(
    () =>
      playerStore.subscribe((state, previousState) => {
        const hasMovedOn = previousState.lessonId === lessonId && state.lessonId !== lessonId;
        if (hasMovedOn && state.lessonId) navigation.replaceParams({ lessonId: state.lessonId });
      }),
    [playerStore, navigation, lessonId],
  );

  return (
    <Screen background="card">
      {!isLocked && (
        <LessonReader
          key={`${lessonId}/${sentenceId}`}
          lesson={lesson}
          targetSentenceId={sentenceId}
        />
      )}
    </Screen>
  );
}
