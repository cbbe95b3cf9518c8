import { useTranslation } from "react-i18next";

import { useLanguage } from "../../hooks/useLanguage";
import { getTextComparator } from "../../models/collation";
import { useGetRubricsQuery } from "../../store/rubricApi";
import { buildStarterRubrics } from "./starterRubrics";

/** The teacher's rubrics by name, and the starters that have not been added. */
export function useRubricList() {
  const { t } = useTranslation();
  const compareText = getTextComparator(useLanguage());
  const { data: rubrics, isError, refetch } = useGetRubricsQuery();
  const data = rubrics && {
    rubrics: [...rubrics].sort((left, right) => compareText(left.name, right.name)),
    starters: buildStarterRubrics(t).filter(
      (starter) => !rubrics.some(({ id, name }) => id === starter.id || name === starter.name),
    ),
  };
  return { data, isError, refetch };
}
