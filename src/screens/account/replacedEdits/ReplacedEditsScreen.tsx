import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { showSaveError } from "../../../components/feedback/showSaveError";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { SectionedCardList } from "../../../components/lists/SectionedCardList";
import { EmptyState } from "../../../components/states/EmptyState";
import { QueryContent } from "../../../components/states/QueryContent";
import { AppText } from "../../../components/text/AppText";
import { useConfirm } from "../../../hooks/useConfirm";
import type { ReplacedEdit } from "../../../models/sync/replacedEdit";
import { useDismissReplacedEditsMutation, useGetReplacedEditsQuery } from "../../../store/syncApi";
import { ReplacedEditRow } from "./ReplacedEditRow";

export function ReplacedEditsScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useGetReplacedEditsQuery();
  const [dismissEdits] = useDismissReplacedEditsMutation();

  async function dismissAll(edits: ReplacedEdit[]) {
    const isConfirmed = await confirm({
      title: t("sync.replaced.dismissAllTitle"),
      message: t("sync.replaced.dismissAllMessage", { editCount: edits.length }),
      confirmLabel: t("sync.dismiss"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dismissEdits(edits.map(({ id }) => id))
      .unwrap()
      .catch(showSaveError);
  }

  return (
    <DetailScreen title={t("sync.replaced.title")} isScrollable={false}>
      <QueryContent query={query}>
        {(details) =>
          details.edits.length === 0 ? (
            <EmptyState title={t("sync.replaced.empty")} message={t("sync.replaced.explanation")} />
          ) : (
            <SectionedCardList
              sections={details.edits.map((edit) => ({ key: edit.id, items: [edit] }))}
              getItemKey={(edit) => edit.id}
              renderItem={(edit) => <ReplacedEditRow edit={edit} details={details} />}
              header={
                <AppText variant="subtitle" className="px-1 pb-3">
                  {t("sync.replaced.explanation")}
                </AppText>
              }
              footer={
                details.edits.length > 1 ? (
                  <Button
                    variant="text"
                    label={t("sync.replaced.dismissAll")}
                    onPress={() => dismissAll(details.edits)}
                  />
                ) : undefined
              }
            />
          )
        }
      </QueryContent>
    </DetailScreen>
  );
}
