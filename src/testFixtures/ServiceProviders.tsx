import { QueryClientProvider } from "@tanstack/react-query";
import { I18nextProvider } from "react-i18next";

import { ServicesContext } from "@/src/hooks/useServices";

export function ServiceProviders({ services, children }) {
  return (
    <I18nextProvider i18n={services.i18n}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    </I18nextProvider>
  );
}
