import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

/** Defers the back action, and any exit passed to `requestLeave`, until the user confirms it. */
export function useLeaveConfirmation(hasUnsavedWork: boolean) {
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ leave: () => void } | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) =>
    setRequest({ leave: () => navigation.dispatch(data.action) }),
  );

  return {
    isAsking: request !== null,
    requestLeave: (leave: () => void) => (hasUnsavedWork ? setRequest({ leave }) : leave()),
    cancelLeave: () => setRequest(null),
    confirmLeave() {
      setRequest(null);
      request?.leave();
    },
  };
}
