import { useTranslation } from "react-i18next";

import { showSaveError } from "../../components/feedback/showSaveError";
import { Icon } from "../../components/icons/Icon";
import { CardList } from "../../components/lists/CardList";
import { ListRow } from "../../components/lists/ListRow";
import { Section } from "../../components/lists/Section";
import type { Rubric } from "../../models/rubric";
import { useSaveRubricMutation } from "../../store/rubricApi";
import { describeCriteria } from "./describeCriteria";

interface StarterRubricsSectionProps {
  starters: Rubric[];
  onAdded?: (rubricId: string) => void;
}

export function StarterRubricsSection({ starters, onAdded }: StarterRubricsSectionProps) {
  const { t } = useTranslation();
  const [saveRubric] = useSaveRubricMutation();
  if (starters.length === 0) return null;

  async function addStarter(starter: Rubric) {
    await saveRubric({ original: null, edited: starter }).unwrap();
    onAdded?.(starter.id);
  }

  return (
    <Section title={t("rubrics.startersTitle")}>
      <CardList>
        {starters.map((starter) => (
          <ListRow
            key={starter.id}
            title={starter.name}
            subtitle={describeCriteria(starter)}
            aria-label={t("rubrics.addStarter", { name: starter.name })}
            trailing={<Icon name="add-circle-outline" size={24} color="action" />}
            onPress={() => addStarter(starter).catch(showSaveError)}
          />
        ))}
      </CardList>
    </Section>
  );
}
