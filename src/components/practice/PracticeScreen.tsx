import { useState, type ComponentType } from "react";

import { Screen } from "@/src/components/ui/Screen";
import type { PracticeSource } from "@/src/domain/practice/practiceSource";
import type { SessionKind } from "@/src/domain/practice/sessionPlan";
import { usePracticeSession, type PracticeResponse } from "@/src/hooks/usePracticeSession";
import { useSessionPlan } from "@/src/hooks/useSessionPlan";

import { PracticeHeader } from "./PracticeHeader";
import { PracticeSummary } from "./PracticeSummary";
import { UnavailableSession } from "./UnavailableSession";

export type PracticeItemProps<Item> = {
  item: Item;
  /** Undefined until the item has been answered. */
  response: PracticeResponse | undefined;
  isFirstItem: boolean;
  isLastItem: boolean;
  onRespond: (response: PracticeResponse) => void;
  onNext: () => void;
};

type Props<Item> = {
  kind: SessionKind;
  source: PracticeSource;
  /** Returns one item for each word. */
  createItems: (wordIds: string[]) => Item[];
  ItemView: ComponentType<PracticeItemProps<Item>>;
  /** Replaces this session with a new one. */
  onStartSession: (source: PracticeSource) => void;
};

/** What the word test and spelling share: choosing the words, saving each answer, the summary. */
export function PracticeScreen<Item>(props: Props<Item>) {
  const plan = useSessionPlan(props.kind, props.source);
  return (
    <Screen>
      {plan?.status === "ready" && <PracticeSession {...props} wordIds={plan.wordIds} />}
      {plan && plan.status !== "ready" && <UnavailableSession reason={plan.status} />}
    </Screen>
  );
}

function PracticeSession<Item>({
  kind,
  source,
  wordIds,
  createItems,
  ItemView,
  onStartSession,
}: Props<Item> & { wordIds: string[] }) {
  const [items] = useState(() => createItems(wordIds));
  const lessonId = source.kind === "lesson" ? source.lessonId : null;
  const session = usePracticeSession({ kind, lessonId, wordIds });
  const { itemIndex, answers } = session;
  const item = items[itemIndex];

  if (item === undefined) {
    return (
      <PracticeSummary
        answers={answers}
        onRetry={(missedWordIds) => onStartSession({ kind: "words", wordIds: missedWordIds })}
        onRestart={() => onStartSession(source)}
      />
    );
  }
  return (
    <>
      <PracticeHeader
        itemNumber={itemIndex + 1}
        completedCount={answers.length}
        totalCount={items.length}
      />
      <ItemView
        key={itemIndex}
        item={item}
        response={answers[itemIndex]}
        isFirstItem={itemIndex === 0}
        isLastItem={itemIndex === items.length - 1}
        onRespond={session.submitResponse}
        onNext={session.showNextItem}
      />
    </>
  );
}
