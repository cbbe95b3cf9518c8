import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/buttons/IconButton";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { CardList } from "../../components/lists/CardList";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { RubricRow } from "./RubricRow";
import { StarterRubricsSection } from "./StarterRubricsSection";
import { useRubricList } from "./useRubricList";

export function RubricsScreen({ navigation }: ScreenProps<"Rubrics">) {
  const { t } = useTranslation();
  const query = useRubricList();
  const createRubric = () => navigation.navigate("RubricForm");

  return (
    <DetailScreen
      isNarrow
      title={t("more.rubrics")}
      actions={
        <IconButton icon="add" iconSize={26} label={t("common.add")} onPress={createRubric} />
      }
    >
      <QueryContent query={query}>
        {({ rubrics, starters }) => (
          <>
            {rubrics.length === 0 ? (
              <EmptyState
                title={t("rubrics.emptyTitle")}
                message={t("rubrics.emptyMessage")}
                action={{ label: t("rubrics.new"), onPress: createRubric }}
              />
            ) : (
              <CardList>
                {rubrics.map((rubric) => (
                  <RubricRow key={rubric.id} rubric={rubric} />
                ))}
              </CardList>
            )}
            <StarterRubricsSection starters={starters} />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
