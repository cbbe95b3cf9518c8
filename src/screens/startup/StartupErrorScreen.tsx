import { useTranslation } from "react-i18next";

import { Screen } from "../../components/layout/Screen";
import { ErrorState } from "../../components/states/ErrorState";
import { NewerDatabaseError } from "../../database/openNotebook";

export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t("common.openFailedTitle")}
        message={t(
          error instanceof NewerDatabaseError ? "common.newerNotebook" : "common.openFailed",
        )}
        onRetry={onRetry}
      />
    </Screen>
  );
}
