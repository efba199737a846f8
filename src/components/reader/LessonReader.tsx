import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ClozeButton } from "@/src/components/cloze/ClozeButton";
import { ClozeExercise } from "@/src/components/cloze/ClozeExercise";
import { PlayerPanel } from "@/src/components/player/PlayerPanel";
import { InlineWordPopup } from "@/src/components/word-popup/WordPopup";
import type { Lesson } from "@/src/domain/content";
import { useLessonPlayer } from "@/src/hooks/usePlayer";
import { useReaderLookup } from "@/src/hooks/useReaderLookup";
import { useReaderSession } from "@/src/hooks/useReaderSession";
import { useRecitation } from "@/src/hooks/useRecitation";
import { MAX_COLUMN_WIDTH } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { DownloadBanner } from "./DownloadBanner";
import { PracticeMenu } from "./PracticeMenu";
import { ReaderHeader } from "./ReaderHeader";
import { ReaderToolbar } from "./ReaderToolbar";
import { SentenceList } from "./SentenceList";
import { SidePanel } from "./SidePanel";

const MAX_TEXT_WIDTH = 860;

type Props = {
  lesson: Lesson;
  targetSentenceId: string | undefined;
};

export function LessonReader({ lesson, targetSentenceId }: Props) {
  const { isLandscapePhone, isWide } = useLayout();
  const lessonPlayer = useLessonPlayer();
  const { playLesson } = useReaderSession(lesson, targetSentenceId);
  const recitation = useRecitation();
  const { lookup, isLookupOpen, setLookup, setHeldLookup, closeLookup } = useReaderLookup();
  const [isClozeOpen, setIsClozeOpen] = useState(false);

  function startShadowing() {
    recitation.setConcealment(null);
    lessonPlayer.setShadowing(1);
    playLesson();
  }

  function startRecitation() {
    lessonPlayer.stop();
    lessonPlayer.setShadowing(null);
    lessonPlayer.prepareLesson(lesson.id);
    setLookup(null);
    recitation.setConcealment("initials");
  }

  function startCloze() {
    lessonPlayer.setShadowing(null);
    setLookup(null);
    setIsClozeOpen(true);
  }

  if (isClozeOpen) {
    return (
      <View style={styles.clozeColumn}>
        {!isLandscapePhone && <ReaderHeader lesson={lesson} isEnglishHidden />}
        <ClozeExercise lesson={lesson} onExit={() => setIsClozeOpen(false)} />
      </View>
    );
  }

  const toolbar = (
    <ReaderToolbar recitation={recitation}>
      <ClozeButton unitNumber={lesson.unit} onPress={startCloze} />
    </ReaderToolbar>
  );

  return (
    <>
      <View style={styles.columns}>
        <View collapsable={false} aria-hidden={isLookupOpen && !isWide} style={styles.textColumn}>
          <ReaderHeader lesson={lesson} toolbar={isLandscapePhone && toolbar}>
            <PracticeMenu
              lesson={lesson}
              onStartShadowing={startShadowing}
              onStartRecitation={startRecitation}
            />
          </ReaderHeader>
          {!isLandscapePhone && toolbar}
          <SentenceList
            lesson={lesson}
            targetSentenceId={targetSentenceId}
            recitation={recitation}
            onHoldWord={setHeldLookup}
            onLookUp={setLookup}
          />
          <DownloadBanner lesson={lesson} />
          <PlayerPanel lesson={lesson} onPlay={playLesson} />
        </View>
        {isWide && (
          <SidePanel
            lesson={lesson}
            lookup={lookup}
            isLookupOpen={isLookupOpen}
            areKeyWordsVisible={!recitation.concealment}
            onLookUp={setLookup}
            onCloseLookup={closeLookup}
          />
        )}
      </View>
      {!isWide && lookup && (
        <InlineWordPopup lookup={lookup} isOpen={isLookupOpen} onClose={closeLookup} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", justifyContent: "center" },
  textColumn: { flex: 1, maxWidth: MAX_TEXT_WIDTH },
  clozeColumn: { flex: 1, width: "100%", maxWidth: MAX_COLUMN_WIDTH, alignSelf: "center" },
});
