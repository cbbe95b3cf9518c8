import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

export function NoResultsState({ onClear }: { onClear?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      title={t("common.noResults")}
      message={t("common.noResultsHint")}
      action={onClear && { label: t("common.showAll"), variant: "tonal", onPress: onClear }}
    />
  );
}
