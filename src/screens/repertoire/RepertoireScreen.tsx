import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AddButton } from "../../components/buttons/AddButton";
import { TabScreen } from "../../components/layout/TabScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { PieceList } from "./list/PieceList";
import { usePieceEntries } from "./usePieceEntries";

export function RepertoireScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const { query, entries } = usePieceEntries();
  const addPiece = () => navigation.navigate("PieceForm");
  const importPieces = () => navigation.navigate("CsvImport", { entity: "pieces" });
  const addButton = !course.archived && <AddButton onPress={addPiece} />;

  if (entries.length > 0) return <PieceList entries={entries} addButton={addButton} />;
  return (
    <TabScreen title={t("common.tabs.repertoire")} eyebrow={course.name} action={addButton}>
      <QueryContent query={query}>
        {() =>
          course.archived ? (
            <EmptyState title={t("repertoire.emptyTitle")} />
          ) : (
            <EmptyState
              title={t("repertoire.emptyTitle")}
              message={t("repertoire.emptyMessage")}
              action={{ label: t("common.add"), icon: "add", onPress: addPiece }}
              secondaryAction={{ label: t("students.importCsv"), onPress: importPieces }}
            />
          )
        }
      </QueryContent>
    </TabScreen>
  );
}
