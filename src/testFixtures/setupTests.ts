import { notifyManager } from "@tanstack/react-query";
import { act } from "react";

// React Query notifies components from a timer, which would update them outside a test's act scope.
notifyManager.setNotifyFunction((notify) => {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) act(notify);
  else notify();
});

afterEach(() => jest.clearAllTimers());
