import { useNavigation } from "@react-navigation/native";

import type { Lesson } from "@/src/domain/content";
import { isLessonLocked } from "@/src/domain/lessonAccess";

import { useSetting } from "./useSettings";

/** The returned function opens the Reader, or Unlock for a locked lesson. */
export function useOpenLesson(): (lesson: Lesson, sentenceId?: string) => void {
  const navigation = useNavigation();
  const isUnlocked = useSetting("unlocked");
  return (lesson, sentenceId) => {
    if (isLessonLocked(lesson, { isUnlocked })) navigation.navigate("Unlock");
    else navigation.navigate("Reader", { lessonId: lesson.id, sentenceId }, { pop: true });
  };
}
