import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { Section } from "../../components/lists/Section";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { IMPORT_ENTITIES } from "../../services/csv/import/importFields";
import { useGetExportCountsQuery } from "../../store/csvApi";
import { ENTITY_ICONS } from "./entityIcons";
import { ExportList } from "./ExportList";

export function ImportExportScreen({ navigation }: ScreenProps<"ImportExport">) {
  const { t } = useTranslation();
  const course = useCourse();
  const countsQuery = useGetExportCountsQuery(course.id);

  return (
    <DetailScreen isNarrow title={t("more.importExport")}>
      {!course.archived && (
        <Section title={t("csv.import")}>
          <CardList>
            {IMPORT_ENTITIES.map((entity) => (
              <MenuRow
                key={entity}
                {...ENTITY_ICONS[entity]}
                title={t(`csv.importTitle.${entity}`)}
                onPress={() => navigation.navigate("CsvImport", { entity })}
              />
            ))}
          </CardList>
        </Section>
      )}
      <Section title={t("csv.export")} caption={course.name}>
        <QueryContent query={countsQuery}>
          {(counts) => <ExportList counts={counts} />}
        </QueryContent>
      </Section>
    </DetailScreen>
  );
}
