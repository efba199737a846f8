import { useState } from "react";

import { Screen } from "@/src/components/ui/Screen";
import { createDictationItems, type DictationItem } from "@/src/domain/dictation/dictationItems";
import type { DictationSource } from "@/src/domain/dictation/dictationLists";
import type { TaughtWord } from "@/src/domain/taughtWords";
import { useServices } from "@/src/hooks/useServices";
import type { ScreenProps } from "@/src/navigation/routes";

import { DictationSession } from "./DictationSession";
import { DictationSetup } from "./DictationSetup";

type Session = { id: string; source: DictationSource; items: DictationItem[] };

export function DictationScreen({ route }: ScreenProps<"Dictation">) {
  const { book, device } = useServices();
  const [selectedSource, setSelectedSource] = useState(route.params.source);
  const [session, setSession] = useState<Session | null>(null);
  const [isHintVisible, setIsHintVisible] = useState(false);

  function startSession(source: DictationSource, taughtWords: TaughtWord[]) {
    const items = createDictationItems(book, taughtWords, device.getRandom);
    setSession({ id: device.createId(), source, items });
  }

  return (
    <Screen>
      {session ? (
        <DictationSession
          key={session.id}
          source={session.source}
          items={session.items}
          isHintVisible={isHintVisible}
          onToggleHint={() => setIsHintVisible(!isHintVisible)}
          onRetry={(missedItems) => startSession(session.source, missedItems)}
          onRestart={() => setSession(null)}
        />
      ) : (
        <DictationSetup
          selectedSource={selectedSource}
          onSelect={setSelectedSource}
          onStart={({ source, taughtWords }) => startSession(source, taughtWords)}
        />
      )}
    </Screen>
  );
}
