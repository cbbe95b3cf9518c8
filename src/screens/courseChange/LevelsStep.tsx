import { uniq } from "es-toolkit";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { SwitchRow } from "../../components/lists/SwitchRow";
import { TextValueSheet } from "../../components/sheets/TextValueSheet";
import { useFormatter } from "../../hooks/useFormatter";
import { getNewLevel, suggestNextLevel } from "../../models/courseChange";
import { sectionByText } from "../../models/listSections";
import type { Student } from "../../models/student";
import { getFullName } from "../../models/studentName";
import { buildCardSections } from "../students/buildCardSections";
import { StudentRow } from "../students/StudentRow";
import { useSortedStudents } from "../students/useSortedStudents";
import { useSuggestions } from "../students/useSuggestions";
import { NewLevel } from "./NewLevel";
import type { StepProps } from "./stepProps";
import { StepScreen } from "./StepScreen";

/** A row sets the level of one student, or of all who share `first`'s level. */
interface LevelRow {
  first: Student;
  students: readonly Student[];
}

export function LevelsStep({ frame, plan, onChange }: StepProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const students = useSortedStudents(plan.studentIds);
  const usedLevels = useSuggestions("level");
  const [editedRow, setEditedRow] = useState<LevelRow | null>(null);

  const sections = useMemo(() => {
    const levelSections = sectionByText(students, ({ level }) => level, formatter.language);
    return buildCardSections(levelSections, formatter, t("students.noLevel")).map((section) => {
      const rows = section.items.map((first): LevelRow => ({ first, students: [first] }));
      const [first, second] = section.items;
      const sectionRows = first && second ? [{ first, students: section.items }] : [];
      return { ...section, items: [...rows, ...sectionRows] };
    });
  }, [students, formatter, t]);

  const example = students.find(({ level }) => suggestNextLevel(level) !== level);

  function setLevels(changedStudents: readonly Student[], level: string) {
    const entries = changedStudents.map(({ id }) => [id, level] as const);
    onChange({ levels: { ...plan.levels, ...Object.fromEntries(entries) } });
  }

  function renderRow(row: LevelRow) {
    const { first } = row;
    const editRow = () => setEditedRow(row);
    if (row.students.length > 1) {
      return <ActionRow icon="edit" label={t("archive.change.changeAll")} onPress={editRow} />;
    }
    return (
      <StudentRow
        student={first}
        subtitle={first.instrument}
        trailing={<NewLevel level={getNewLevel(first, plan)} previousLevel={first.level} />}
        onPress={editRow}
      />
    );
  }

  return (
    <StepScreen
      {...frame}
      hasList
      title={t("archive.change.levelsTitle")}
      message={t("archive.change.levelsMessage")}
    >
      {(heading) => (
        <>
          <SectionedCardList
            sections={sections}
            getItemKey={(row) => `${row.first.id}/${row.students.length}`}
            renderItem={renderRow}
            header={
              <View className="gap-2 pb-1">
                {heading}
                {example && (
                  <CardList>
                    <SwitchRow
                      title={t("archive.change.moveUp")}
                      subtitle={t("archive.change.moveUpExample", {
                        level: example.level,
                        nextLevel: suggestNextLevel(example.level),
                      })}
                      value={plan.isEveryoneMovedUp}
                      onValueChange={(isOn) => onChange({ isEveryoneMovedUp: isOn })}
                    />
                  </CardList>
                )}
              </View>
            }
          />
          {editedRow && (
            <TextValueSheet
              isOptional
              title={
                editedRow.students.length > 1
                  ? t("common.studentCount", { count: editedRow.students.length })
                  : getFullName(editedRow.first)
              }
              label={t("archive.change.newLevel")}
              initialValue={getNewLevel(editedRow.first, plan)}
              suggestions={uniq([suggestNextLevel(editedRow.first.level), ...usedLevels]).filter(
                Boolean,
              )}
              onClose={() => setEditedRow(null)}
              onSubmit={(level) => {
                setLevels(editedRow.students, level);
                setEditedRow(null);
              }}
            />
          )}
        </>
      )}
    </StepScreen>
  );
}
