import { useTranslation } from "react-i18next";

import { TabScreen } from "../../components/layout/TabScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { useCourse } from "../../hooks/useCourse";

export function GroupsScreen() {
  const { t } = useTranslation();
  const course = useCourse();
  return (
    <TabScreen title={t("common.tabs.groups")} eyebrow={course.name}>
      <EmptyState title={t("groups.emptyTitle")} />
    </TabScreen>
  );
}
