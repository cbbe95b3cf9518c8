import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { EXPORT_ENTITIES, type ExportEntity } from "../../database/exportRecords";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { useNotebook } from "../../hooks/useNotebook";
import { useThemeColors } from "../../hooks/useThemeColors";
import { buildExport } from "../../services/csv/export/buildExport";
import { joinDetails } from "../../translations/joinDetails";
import { ENTITY_ICONS } from "./entityIcons";
import { useShareCsv } from "./useShareCsv";

const COUNT_KEYS = {
  students: "common.studentCount",
  groups: "common.groupCount",
  pieces: "common.pieceCount",
  activities: "common.activityCount",
  results: "csv.completedCount",
  subjects: "csv.subjectCount",
  contacts: "csv.contactCount",
} as const;

export function ExportList({ counts }: { counts: Record<ExportEntity, number> }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const course = useCourse();
  const formatter = useFormatter();
  const colors = useThemeColors();
  const { shareCsv, pendingKey } = useShareCsv();

  function exportEntity(entity: ExportEntity) {
    return shareCsv(entity, () =>
      notebook.read((reader) => buildExport(reader, entity, course, formatter)),
    );
  }

  return (
    <CardList>
      {EXPORT_ENTITIES.map((entity) => {
        const count = counts[entity];
        const title = t(`csv.entities.${entity}`);
        const privacyNote = entity === "students" && t("csv.includesNotes");
        const subtitle =
          count > 0
            ? joinDetails(t(COUNT_KEYS[entity], { count }), privacyNote)
            : t("csv.nothingToExport");
        return (
          <MenuRow
            key={entity}
            {...ENTITY_ICONS[entity]}
            title={title}
            subtitle={subtitle}
            aria-label={`${t("csv.export")}: ${title}, ${subtitle}`}
            hasChevron={false}
            isDisabled={count === 0}
            trailing={
              pendingKey === entity ? (
                <ActivityIndicator aria-hidden color={colors.action} />
              ) : (
                <Icon name="ios-share" color="action" />
              )
            }
            onPress={() => exportEntity(entity)}
          />
        );
      })}
    </CardList>
  );
}
