import type { FeatureRoutes } from "./featureRoutes";

export type CsvParamList = {
  ImportExport: undefined;
  CsvImport: { entity: "students" | "pieces" | "contacts"; groupId?: string };
};

export const csvRoutes: FeatureRoutes<CsvParamList> = {};
