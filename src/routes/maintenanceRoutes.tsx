import { BackupScreen } from "../screens/maintenance/BackupScreen";
import { MaintenanceScreen } from "../screens/maintenance/MaintenanceScreen";
import { RenameValuesScreen } from "../screens/maintenance/RenameValuesScreen";
import { RestoreBackupScreen } from "../screens/maintenance/RestoreBackupScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type MaintenanceParamList = {
  Maintenance: undefined;
  RenameValues: undefined;
  Backup: undefined;
  RestoreBackup: undefined;
};

export const maintenanceRoutes: FeatureRoutes<MaintenanceParamList> = {
  Maintenance: { component: MaintenanceScreen, path: "settings/maintenance" },
  RenameValues: { component: RenameValuesScreen, path: "settings/maintenance/rename" },
  Backup: { component: BackupScreen, path: "settings/maintenance/backup" },
  RestoreBackup: {
    component: RestoreBackupScreen,
    path: "settings/maintenance/restore",
    isAvailableWithoutCourse: true,
  },
};
