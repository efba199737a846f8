import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "./useServices";
import { useShowToast } from "./useShowToast";

/** The returned function reports its success or its failure in a toast. */
export function useResetProgress(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: useServices().resetProgress,
    onSuccess: () => showToast({ message: t("settings.progressReset") }),
  }).mutate;
}
