import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import type { Student } from "../../../models/student";
import { useStudentActions } from "../useStudentActions";

export function EnrolmentActions({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useStudentActions([student], (action) => {
    if (action === "deleted") navigation.goBack();
  });
  return (
    <CardList className="mt-3">
      {actions.canWithdraw && (
        <ActionRow
          icon="person-off"
          label={t("students.withdrawStudent")}
          onPress={actions.confirmWithdrawal}
        />
      )}
      <ActionRow
        isDestructive
        icon="delete-outline"
        label={t("students.deleteStudent")}
        onPress={actions.confirmDeletion}
      />
    </CardList>
  );
}
