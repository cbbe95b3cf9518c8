import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Group } from "../../../models/group";
import type { Student } from "../../../models/student";
import { AddToGroupSheet } from "../AddToGroupSheet";
import { useStudentActions } from "../useStudentActions";
import { LevelSheet } from "./LevelSheet";
import { SelectionAction } from "./SelectionAction";

interface SelectionBarProps {
  selectedStudents: Student[];
  groups: Group[];
  onDone: () => void;
}

export function SelectionBar({ selectedStudents, groups, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useStudentActions(selectedStudents, onDone);
  const [openSheet, setOpenSheet] = useState<"level" | "group" | null>(null);
  const studentIds = selectedStudents.map((student) => student.id);
  const isDisabled = studentIds.length === 0;
  const closeSheet = () => setOpenSheet(null);

  function addToGroup() {
    if (groups.length > 0) return setOpenSheet("group");
    navigation.navigate("GroupForm", { memberIds: studentIds.join(",") });
    onDone();
  }

  return (
    <View className="w-full max-w-lg self-center px-4 py-2">
      <View className="flex-row rounded-card bg-text">
        <SelectionAction
          icon="stairs"
          label={t("students.changeLevel")}
          isDisabled={isDisabled}
          onPress={() => setOpenSheet("level")}
        />
        <SelectionAction
          icon="group-add"
          label={t("students.addToGroup")}
          isDisabled={isDisabled}
          onPress={addToGroup}
        />
        {isDisabled || actions.canWithdraw ? (
          <SelectionAction
            icon="person-off"
            label={t("students.withdraw")}
            isDisabled={isDisabled}
            onPress={actions.confirmWithdrawal}
          />
        ) : (
          <SelectionAction
            icon="how-to-reg"
            label={t("students.reinstate")}
            isDisabled={isDisabled}
            onPress={actions.reinstate}
          />
        )}
        <SelectionAction
          icon="delete-outline"
          label={t("common.delete")}
          isDisabled={isDisabled}
          onPress={actions.confirmDeletion}
        />
      </View>
      {openSheet === "level" && (
        <LevelSheet studentIds={studentIds} onClose={closeSheet} onSaved={onDone} />
      )}
      {openSheet === "group" && (
        <AddToGroupSheet
          studentIds={studentIds}
          groups={groups}
          onClose={closeSheet}
          onAdded={onDone}
        />
      )}
    </View>
  );
}
