import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/feedback/Banner";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { Section } from "../../components/lists/Section";
import { SwitchRow } from "../../components/lists/SwitchRow";
import { useConfirm } from "../../hooks/useConfirm";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import type { Course } from "../../models/course";
import { getNewLevel } from "../../models/courseChange";
import { joinDetails } from "../../translations/joinDetails";
import type { StepProps } from "./stepProps";
import { StepScreen } from "./StepScreen";

interface SummaryStepProps extends StepProps {
  source: Course;
  saveError?: string;
}

export function SummaryStep({
  frame,
  roster,
  plan,
  onChange,
  source,
  saveError,
}: SummaryStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateRange } = useFormatter();
  const confirm = useConfirm();
  const today = useToday();
  const { details, studentIds, groupIds } = plan;
  const copiedIds = new Set(studentIds);
  const newLevelCount = roster.students.filter(
    (student) => copiedIds.has(student.id) && getNewLevel(student, plan) !== student.level,
  ).length;

  // The button is where Continue was, so a double tap would otherwise archive the course.
  async function confirmChange() {
    const isConfirmed = await confirm({
      title: t("archive.change.confirmTitle", { name: source.name }),
      message: t("archive.change.confirmMessage"),
      confirmLabel: t("archive.change.confirm"),
    });
    if (isConfirmed) await frame.onContinue();
  }

  return (
    <StepScreen
      {...frame}
      onContinue={confirmChange}
      title={t("archive.change.summaryTitle")}
      message={t("archive.change.summaryMessage", { name: source.name })}
      continueLabel={t("archive.change.start", { name: details.name })}
    >
      {(heading) => (
        <>
          {heading}
          {saveError && (
            <Banner tone="danger" message={`${saveError} ${t("maintenance.nothingChanged")}`} />
          )}
          {today < source.endDate && (
            <Banner
              message={t("archive.change.notFinished", {
                name: source.name,
                date: formatDate(source.endDate, "long"),
              })}
            />
          )}
          <Section title={details.name} footnote={t("archive.change.alwaysKept")}>
            <CardList>
              <MenuRow
                hasChevron={false}
                icon="date-range"
                tone="concert"
                title={formatDateRange(details)}
                subtitle={t("archive.change.scale", { maximum: details.gradeScale })}
              />
              <MenuRow
                hasChevron={false}
                icon="groups"
                tone="class"
                title={joinDetails(
                  t("common.studentCount", { count: studentIds.length }),
                  t("common.groupCount", { count: groupIds.length }),
                )}
                subtitle={
                  newLevelCount > 0
                    ? t("archive.change.newLevelCount", { studentCount: newLevelCount })
                    : undefined
                }
              />
              {studentIds.length + groupIds.length > 0 && [
                <SwitchRow
                  key="slots"
                  title={t("archive.change.keepSlots")}
                  value={plan.keepsSlots}
                  onValueChange={(keepsSlots) => onChange({ keepsSlots })}
                />,
                <SwitchRow
                  key="repertoire"
                  title={t("archive.change.keepRepertoire")}
                  value={plan.keepsRepertoire}
                  onValueChange={(keepsRepertoire) => onChange({ keepsRepertoire })}
                />,
              ]}
            </CardList>
          </Section>
          <CardList>
            <MenuRow
              icon="save-alt"
              tone="success"
              title={t("archive.change.backUpFirst")}
              onPress={() => navigation.navigate("Backup")}
            />
          </CardList>
        </>
      )}
    </StepScreen>
  );
}
