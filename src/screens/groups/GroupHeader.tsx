import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/icons/Avatar";
import { DetailHeading } from "../../components/layout/DetailHeading";
import { StatTiles } from "../../components/lists/StatTiles";
import type { Group } from "../../models/group";
import { useGetGroupSummaryQuery } from "../../store/groupsApi";
import { joinDetails } from "../../translations/joinDetails";
import { usePieceStat } from "../repertoire/assignments/useRepertoire";
import { useResultStats } from "../students/detail/useResultStats";
import { useSortedStudents } from "../students/useSortedStudents";

export function GroupHeader({ group }: { group: Group }) {
  const { t } = useTranslation();
  const resultStats = useResultStats(useGetGroupSummaryQuery(group.id).data);
  const pieceStat = usePieceStat({ studentId: null, groupId: group.id });
  const members = useSortedStudents(group.studentIds).filter(({ withdrawnAt }) => !withdrawnAt);
  const memberCount = t("common.studentCount", { count: members.length });
  return (
    <>
      <DetailHeading
        title={group.name}
        subtitle={joinDetails(group.subject, group.level, memberCount)}
        leading={<Avatar id={group.id} size="header" />}
      />
      <StatTiles stats={[...resultStats, pieceStat]} />
    </>
  );
}
