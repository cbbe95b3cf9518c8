import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { Section } from "../../components/lists/Section";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { useFormatter } from "../../hooks/useFormatter";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useGetArchivedCoursesQuery } from "../../store/archiveApi";
import { joinDetails } from "../../translations/joinDetails";

export function ArchiveScreen({ navigation }: ScreenProps<"Archive">) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const query = useGetArchivedCoursesQuery();

  return (
    <DetailScreen isNarrow title={t("more.archive")}>
      <QueryContent query={query}>
        {(summaries) =>
          summaries.length === 0 ? (
            <EmptyState
              title={t("archive.emptyTitle")}
              message={t("archive.emptyMessage")}
              action={{
                label: t("more.courseChange"),
                variant: "tonal",
                onPress: () => navigation.navigate("CourseChange"),
              }}
            />
          ) : (
            <Section title={t("archive.pastCourses")} footnote={t("archive.hint")}>
              <CardList>
                {summaries.map(({ course, studentCount, groupCount, activityCount }) => (
                  <MenuRow
                    key={course.id}
                    icon="inventory-2"
                    tone="concert"
                    title={course.name}
                    subtitle={`${formatDateRange(course)}\n${joinDetails(
                      t("common.studentCount", { count: studentCount }),
                      t("common.groupCount", { count: groupCount }),
                      t("common.activityCount", { count: activityCount }),
                    )}`}
                    onPress={() =>
                      navigation.navigate("ArchivedCourse", {
                        courseId: course.id,
                        screen: "CourseOverview",
                      })
                    }
                  />
                ))}
              </CardList>
            </Section>
          )
        }
      </QueryContent>
    </DetailScreen>
  );
}
