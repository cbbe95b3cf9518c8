import { CsvImportScreen } from "../screens/csv/import/CsvImportScreen";
import { ImportExportScreen } from "../screens/csv/ImportExportScreen";
import type { ImportEntity } from "../services/csv/import/importFields";
import type { FeatureRoutes } from "./featureRoutes";

export type CsvParamList = {
  ImportExport: undefined;
  /** Imported students join the group `groupId`. */
  CsvImport: { entity: ImportEntity; groupId?: string };
};

export const csvRoutes: FeatureRoutes<CsvParamList> = {
  ImportExport: { component: ImportExportScreen, path: "import-export" },
  CsvImport: { component: CsvImportScreen, path: "import/:entity(students|pieces|contacts)" },
};
