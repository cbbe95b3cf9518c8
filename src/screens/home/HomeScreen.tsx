import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AddButton } from "../../components/buttons/AddButton";
import { TabScreen } from "../../components/layout/TabScreen";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import { TodayAgenda } from "./TodayAgenda";

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateHeading } = useFormatter();
  const course = useCourse();
  const today = useToday();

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
      <TodayAgenda key={`${course.id}/${today}`} courseId={course.id} today={today} />
    </TabScreen>
  );
}
