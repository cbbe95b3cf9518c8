import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { MenuRow } from "../../../components/lists/MenuRow";
import { getOverallStatus } from "../../../models/shareCode";
import type { Student } from "../../../models/student";
import { useGetShareCodesQuery } from "../../../store/inboxApi";
import { CreateShareCodeCard } from "../codes/CreateShareCodeCard";

interface StudentShareCodeProps {
  student: Student;
  /** Without shared items, creating the first code is the tab's main action. */
  hasItems: boolean;
}

export function StudentShareCode({ student, hasItems }: StudentShareCodeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { personId } = student;
  const codes = useGetShareCodesQuery(personId).currentData;
  const openCode = () => navigation.navigate("ShareCode", { personId });

  if (codes?.length === 0) {
    if (student.withdrawnAt !== null) return null;
    if (!hasItems) return <CreateShareCodeCard student={student} onCreated={openCode} />;
  }
  const describeCodes = (loadedCodes: NonNullable<typeof codes>) =>
    loadedCodes.length > 0
      ? t(`inbox.codes.status.${getOverallStatus(loadedCodes)}`)
      : t("common.notSet");
  return (
    <CardList>
      <MenuRow
        icon="qr-code-2"
        tone="recital"
        title={t("inbox.codes.title")}
        value={codes && describeCodes(codes)}
        onPress={openCode}
      />
    </CardList>
  );
}
