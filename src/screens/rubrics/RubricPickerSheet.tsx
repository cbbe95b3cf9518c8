import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { CardList } from "../../components/lists/CardList";
import { ChoiceRow } from "../../components/lists/ChoiceRow";
import { Sheet } from "../../components/sheets/Sheet";
import { QueryContent } from "../../components/states/QueryContent";
import { describeCriteria } from "./describeCriteria";
import { StarterRubricsSection } from "./StarterRubricsSection";
import { useRubricList } from "./useRubricList";

interface RubricPickerSheetProps {
  rubricId: string | null;
  onSelect: (rubricId: string) => void;
  onClose: () => void;
}

export function RubricPickerSheet({ rubricId, onSelect, onClose }: RubricPickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRubricList();

  function selectRubric(selectedId: string) {
    onClose();
    onSelect(selectedId);
  }

  function createRubric() {
    onClose();
    navigation.navigate("RubricForm");
  }

  return (
    <Sheet
      title={t("rubrics.choose")}
      onClose={onClose}
      footer={<Button variant="tonal" icon="add" label={t("rubrics.new")} onPress={createRubric} />}
    >
      <QueryContent query={query}>
        {({ rubrics, starters }) => (
          <>
            {rubrics.length > 0 && (
              <CardList>
                {rubrics.map((rubric) => (
                  <ChoiceRow
                    key={rubric.id}
                    title={rubric.name}
                    subtitle={describeCriteria(rubric)}
                    isSelected={rubric.id === rubricId}
                    onPress={() => selectRubric(rubric.id)}
                  />
                ))}
              </CardList>
            )}
            <StarterRubricsSection starters={starters} onAdded={selectRubric} />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
