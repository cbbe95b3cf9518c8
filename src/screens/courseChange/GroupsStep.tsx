import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/icons/Avatar";
import { useLanguage } from "../../hooks/useLanguage";
import { getTextComparator } from "../../models/collation";
import { SelectionList } from "./SelectionList";
import type { StepProps } from "./stepProps";
import { StepScreen } from "./StepScreen";

export function GroupsStep({ frame, roster, plan, onChange }: StepProps) {
  const { t } = useTranslation();
  const compareText = getTextComparator(useLanguage());
  const options = useMemo(() => {
    const copiedIds = new Set(plan.studentIds);
    return roster.groups
      .map(({ id, name, studentIds }) => ({
        value: id,
        label: name,
        description: t("archive.change.continuingMembers", {
          copiedCount: studentIds.filter((studentId) => copiedIds.has(studentId)).length,
          memberCount: studentIds.length,
        }),
        leading: <Avatar id={id} />,
      }))
      .sort((left, right) => compareText(left.label, right.label));
  }, [roster.groups, plan.studentIds, compareText, t]);

  return (
    <StepScreen
      {...frame}
      hasList
      title={t("archive.change.groupsTitle")}
      message={t("archive.change.groupsMessage")}
    >
      {(heading) => (
        <SelectionList
          heading={heading}
          options={options}
          selectedIds={plan.groupIds}
          onChange={(groupIds) => onChange({ groupIds })}
        />
      )}
    </StepScreen>
  );
}
