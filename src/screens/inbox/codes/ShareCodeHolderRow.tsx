import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../../components/icons/Avatar";
import { StudentAvatar } from "../../../components/icons/StudentAvatar";
import { ListRow } from "../../../components/lists/ListRow";
import type { ShareCodeHolder } from "../../../database/inbox/shareCodes";
import { formatShareCode, getOverallStatus, maskShareCode } from "../../../models/shareCode";
import { getFullName } from "../../../models/studentName";
import { joinDetails } from "../../../translations/joinDetails";

export function ShareCodeHolderRow({ holder }: { holder: ShareCodeHolder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { personId, student, isInActiveCourse, codes } = holder;
  const overallStatus = getOverallStatus(codes);
  const formatCode = overallStatus === "active" ? formatShareCode : maskShareCode;
  const listedCodes = codes.filter(({ status }) => status === overallStatus);

  return (
    <ListRow
      hasChevron
      title={student ? getFullName(student) : t("inbox.codes.deletedStudent")}
      subtitle={joinDetails(
        ...listedCodes.map(({ code }) => formatCode(code)),
        student && !isInActiveCourse && t("inbox.codes.otherCourse"),
      )}
      leading={
        student ? <StudentAvatar student={student} /> : <Avatar id={personId} icon="person" />
      }
      onPress={() => navigation.navigate("ShareCode", { personId })}
    />
  );
}
