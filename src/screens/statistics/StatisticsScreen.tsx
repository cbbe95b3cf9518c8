import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePlots } from "../../components/charts/usePlots";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useToday } from "../../hooks/useNow";
import { useGetResultStatisticsQuery } from "../../store/statisticsApi";
import { GroupChips } from "./GroupChips";
import { StatisticsCharts } from "./StatisticsCharts";

export function StatisticsScreen() {
  const { t } = useTranslation();
  const { id: courseId, gradeScale } = useCourse();
  const today = useToday();
  const [groupId, setGroupId] = useState<string | null>(null);
  const scope = { courseId, groupId, today };
  const query = useGetResultStatisticsQuery({ ...scope, gradeScale });
  // Loads the chart library while the query runs.
  usePlots();

  return (
    <DetailScreen
      title={t("more.statistics")}
      toolbar={
        <GroupChips nullLabel={t("statistics.allStudents")} value={groupId} onChange={setGroupId} />
      }
    >
      <QueryContent query={query}>
        {(results) => <StatisticsCharts scope={scope} results={results} />}
      </QueryContent>
    </DetailScreen>
  );
}
