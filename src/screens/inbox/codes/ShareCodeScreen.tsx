import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryContent } from "../../../components/states/QueryContent";
import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { useGetShareCodeHolderQuery } from "../../../store/inboxApi";
import { ShareCodeContent } from "./ShareCodeContent";

export function ShareCodeScreen({ route }: ScreenProps<"ShareCode">) {
  const { t } = useTranslation();
  const query = useGetShareCodeHolderQuery(route.params.personId);
  return (
    <DetailScreen isNarrow title={t("inbox.codes.title")}>
      <QueryContent query={query}>{(holder) => <ShareCodeContent holder={holder} />}</QueryContent>
    </DetailScreen>
  );
}
