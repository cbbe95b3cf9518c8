import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Screen } from "../layout/Screen";
import { EmptyState } from "./EmptyState";

export function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="error-outline"
        title={t("common.errorTitle")}
        message={t("common.crashMessage")}
        action={{ label: t("common.backToHome"), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
