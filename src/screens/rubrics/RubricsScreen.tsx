import { useTranslation } from "react-i18next";

import { AddButton } from "../../components/buttons/AddButton";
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
      actions={<AddButton variant="plain" onPress={createRubric} />}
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
