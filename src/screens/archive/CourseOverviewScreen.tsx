import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/buttons/IconButton";
import { SearchBox } from "../../components/inputs/SearchBox";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useRoster } from "../students/useRoster";
import { ArchivedActivities } from "./ArchivedActivities";
import { ArchivedGroups } from "./ArchivedGroups";
import { ArchivedStudents } from "./ArchivedStudents";

const LIST_NAMES = ["students", "groups", "activities"] as const;

const LIST_LABEL_KEYS = {
  students: "common.tabs.students",
  groups: "common.tabs.groups",
  activities: "archive.activities",
} as const;

/** The first screen of an archived course. */
export function CourseOverviewScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const rosterQuery = useRoster();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>("students");
  const [searchText, setSearchText] = useState("");
  const searchProps = { searchText, onClearSearch: () => setSearchText("") };

  return (
    <DetailScreen
      title={course.name}
      actions={
        course.terms.length > 0 && (
          <IconButton
            icon="workspace-premium"
            label={t("reports.termGrades.title")}
            onPress={() => navigation.navigate("TermGrades")}
          />
        )
      }
      isScrollable={false}
      toolbar={
        <>
          <SegmentedControl
            label={course.name}
            options={LIST_NAMES.map((value) => ({ value, label: t(LIST_LABEL_KEYS[value]) }))}
            value={listName}
            onChange={setListName}
          />
          {listName !== "activities" && (
            <SearchBox
              placeholder={t("common.search")}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
    >
      <QueryContent query={rosterQuery}>
        {(roster) => (
          <>
            {listName === "students" && <ArchivedStudents roster={roster} {...searchProps} />}
            {listName === "groups" && <ArchivedGroups roster={roster} {...searchProps} />}
            {listName === "activities" && <ArchivedActivities />}
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
