import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../../components/icons/Avatar";
import { StudentAvatar } from "../../../components/icons/StudentAvatar";
import { ListRow } from "../../../components/lists/ListRow";
import type { ShareCodeHolder } from "../../../database/inbox/shareCodes";
import { formatShareCode, getOverallStatus } from "../../../models/shareCode";
import { getFullName } from "../../../models/studentName";
import { joinDetails } from "../../../translations/joinDetails";

export function ShareCodeHolderRow({ holder }: { holder: ShareCodeHolder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { personId, student, isInActiveCourse, codes } = holder;
  const activeCodes = codes.filter(({ status }) => status === "active");
  const status = getOverallStatus(codes);

  return (
    <ListRow
      hasChevron
      title={student ? getFullName(student) : t("inbox.codes.deletedStudent")}
      subtitle={joinDetails(
        ...activeCodes.map(({ code }) => formatShareCode(code)),
        status !== "active" && t(`inbox.codes.status.${status}`),
        student && !isInActiveCourse && t("inbox.codes.otherCourse"),
      )}
      leading={
        student ? <StudentAvatar student={student} /> : <Avatar id={personId} icon="person" />
      }
      onPress={() => navigation.navigate("ShareCode", { personId })}
    />
  );
}
