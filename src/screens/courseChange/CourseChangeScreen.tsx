import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { type Roster, useRoster } from "../students/useRoster";
import { CourseChangeSteps } from "./CourseChangeSteps";

export function CourseChangeScreen() {
  const { t } = useTranslation();
  const rosterQuery = useRoster();
  // Both are kept as first loaded, because the change replaces the course on screen.
  const [source] = useState(useCourse());
  const [roster, setRoster] = useState<Roster>();
  if (!roster && rosterQuery.data) setRoster(rosterQuery.data);

  if (roster) return <CourseChangeSteps source={source} roster={roster} />;
  return (
    <DetailScreen title={t("more.courseChange")}>
      <QueryContent query={rosterQuery}>{() => null}</QueryContent>
    </DetailScreen>
  );
}
