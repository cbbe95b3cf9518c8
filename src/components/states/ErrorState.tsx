import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      title={title ?? t("common.errorTitle")}
      message={message ?? t("common.loadFailed")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
