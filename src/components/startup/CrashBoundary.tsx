import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { ErrorScreen } from "./ErrorScreen";

type Props = { children: ReactNode };

export function CrashBoundary({ children }: Props) {
  const { t } = useTranslation();
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();

  return (
    <ErrorBoundary
      onReset={resetFailedQueries}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen
          title={t("common.crashTitle")}
          message={t("common.crashMessage")}
          onRetry={() => resetErrorBoundary()}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
