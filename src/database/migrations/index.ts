import { createRecordTables } from "./001-records";

/** Migration N moves a database to `user_version` N. A released migration never changes. */
export const MIGRATIONS = [createRecordTables];
