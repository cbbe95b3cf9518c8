import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AddButton } from "../../components/buttons/AddButton";
import { TabScreen } from "../../components/layout/TabScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import { useGetActivityEntriesQuery } from "../../store/activityApi";
import { HomeAgenda } from "./HomeAgenda";
import { useLatestData } from "./useLatestData";

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateHeading } = useFormatter();
  const course = useCourse();
  const today = useToday();
  const query = useGetActivityEntriesQuery(
    {
      courseId: course.id,
      startDate: today,
      endDate: today,
    },
    { skip: !useIsFocused() },
  );
  const data = useLatestData(query);

  return (
    <TabScreen
      title={t("common.today")}
      eyebrow={formatDateHeading(today)}
      action={
        <AddButton
          label={t("activities.newActivity")}
          onPress={() => navigation.navigate("ActivityForm")}
        />
      }
      isScrollable={false}
    >
      <QueryContent query={{ ...query, data }}>
        {(todayEntries) => <HomeAgenda today={today} todayEntries={todayEntries} />}
      </QueryContent>
    </TabScreen>
  );
}
