import { useNavigation } from "@react-navigation/native";

import { SubTabs } from "../../components/chips/SubTabs";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { ReportButton } from "../reports/ReportButton";
import { useRoster } from "../students/useRoster";
import { GroupHeader } from "./GroupHeader";
import { GROUP_TABS } from "./groupTabs";

export function GroupDetail({ groupId }: { groupId: string }) {
  const navigation = useNavigation();
  const course = useCourse();
  const rosterQuery = useRoster();
  const data =
    rosterQuery.data && (rosterQuery.data.groups.find(({ id }) => id === groupId) ?? null);
  const editGroup = () => navigation.navigate("GroupForm", { groupId });

  return (
    <DetailScreen
      actions={data && !course.archived && <ReportButton groupId={groupId} />}
      onEdit={data && !course.archived ? editGroup : undefined}
    >
      <QueryContent query={{ ...rosterQuery, data }}>
        {(group) => (
          <>
            <GroupHeader group={group} />
            <SubTabs label={group.name} tabs={GROUP_TABS} contentProps={{ group }} />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
