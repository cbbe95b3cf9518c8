import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../../components/chips/Badge";
import { Icon } from "../../../components/icons/Icon";
import { StudentAvatar } from "../../../components/icons/StudentAvatar";
import { DetailHeading } from "../../../components/layout/DetailHeading";
import { Card } from "../../../components/lists/Card";
import { CardList } from "../../../components/lists/CardList";
import { MenuRow } from "../../../components/lists/MenuRow";
import { StatTiles } from "../../../components/lists/StatTiles";
import { AppText } from "../../../components/text/AppText";
import type { InboxEntry } from "../../../database/inbox/sharedItems";
import { useFormatter } from "../../../hooks/useFormatter";
import { useToday } from "../../../hooks/useNow";
import { getFullName } from "../../../models/studentName";
import { getReceivedDateTime, KIND_STYLES } from "../describeItem";
import { ReplySection } from "./ReplySection";

export function InboxItemContent({ entry }: { entry: InboxEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { item, student } = entry;
  const { date, minutes, pieceTitle, text } = item.payload;

  return (
    <>
      <DetailHeading
        title={getFullName(student)}
        subtitle={formatter.formatRelativeDateTime(getReceivedDateTime(item), today)}
        leading={<StudentAvatar student={student} size="header" />}
        badges={<Badge label={t(`inbox.kinds.${item.kind}`)} tone={KIND_STYLES[item.kind].tone} />}
      />
      {minutes > 0 && (
        <StatTiles
          stats={[
            { label: t("common.duration"), value: formatter.formatDuration(minutes) },
            { label: t("common.date"), value: formatter.formatRelativeDay(date, today, "short") },
          ]}
        />
      )}
      {(pieceTitle !== "" || text !== "") && (
        <Card className="gap-2">
          {pieceTitle !== "" && (
            <View className="flex-row items-center gap-1.5">
              <Icon name="library-music" size={18} />
              <AppText variant="label" color="textMuted" className="flex-1">
                {pieceTitle}
              </AppText>
            </View>
          )}
          {text !== "" && (
            <AppText selectable variant="input">
              {text}
            </AppText>
          )}
        </Card>
      )}
      {item.kind === "question" && <ReplySection entry={entry} />}
      <CardList className="mt-2">
        <MenuRow
          icon="insights"
          tone="class"
          title={t("inbox.sessions.title")}
          subtitle={getFullName(student)}
          onPress={() =>
            navigation.navigate("StudentDetail", { studentId: student.id, tab: "shared" })
          }
        />
      </CardList>
    </>
  );
}
