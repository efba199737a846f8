import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** React Native's mock of AppState sends no events, and keeps the listeners that were removed. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const isSubscribed = (_call, index) => results[index].value.remove.mock.calls.length === 0;
  await act(() => calls.filter(isSubscribed).forEach(([, listener]) => listener(appState)));
}
