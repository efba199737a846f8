import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { DictationSource } from "@/src/domain/dictation/dictationLists";
import type { PracticeSource } from "@/src/domain/practice/practiceSource";

export type TabParamList = {
  Home: undefined;
  NewWords: undefined;
  Dictionary: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `sentenceId` is scrolled into view. */
  Reader: { lessonId: string; sentenceId?: string };
  Unlock: undefined;
  Downloads: undefined;
  About: undefined;
  Licences: undefined;
  WordTest: { source: PracticeSource };
  Spelling: { source: PracticeSource };
  /** `source` is selected at first, if it can be dictated. */
  Dictation: { source: DictationSource };
  UnitReview: { unitNumber: number };
  Mistakes: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
