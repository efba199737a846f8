import { PracticeScreen } from "@/src/components/practice/PracticeScreen";
import { createTestQuestions } from "@/src/domain/practice/testQuestions";
import { useServices } from "@/src/hooks/useServices";
import type { ScreenProps } from "@/src/navigation/routes";

import { QuestionView } from "./QuestionView";

export function WordTestScreen({ route, navigation }: ScreenProps<"WordTest">) {
  const { book, device } = useServices();
  return (
    <PracticeScreen
      kind="test"
      source={route.params.source}
      createItems={(wordIds) => createTestQuestions(book, wordIds, device.getRandom)}
      ItemView={QuestionView}
      onStartSession={(source) => navigation.replace("WordTest", { source })}
    />
  );
}
