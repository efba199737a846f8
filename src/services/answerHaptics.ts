import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function playAnswerHaptic(isCorrect: boolean): void {
  const { Success, Error } = NotificationFeedbackType;
  void notificationAsync(isCorrect ? Success : Error);
}
