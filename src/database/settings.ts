import type { SqlReader } from "../interfaces/SqlConnection";
import {
  DEFAULT_DEVICE_SETTINGS,
  type DeviceSettings,
  deviceSettingsSchema,
} from "../models/deviceSettings";
import { createRecord, updateRecord } from "../models/recordChange";
import { DEFAULT_TEACHER_SETTINGS, type TeacherSettings } from "../models/teacherSettings";
import { selectDeviceValue, storeDeviceValue } from "./deviceValues";
import type { Transaction } from "./Notebook";
import { selectRecord } from "./selectRecords";
import { writeChanges } from "./writeChanges";

const DEVICE_SETTINGS_KEY = "settings";

export async function selectDeviceSettings(reader: SqlReader): Promise<DeviceSettings> {
  const settings = await selectDeviceValue(reader, DEVICE_SETTINGS_KEY, deviceSettingsSchema);
  return settings ?? DEFAULT_DEVICE_SETTINGS;
}

export async function updateDeviceSettings(
  transaction: Transaction,
  fields: Partial<DeviceSettings>,
): Promise<void> {
  const settings = { ...(await selectDeviceSettings(transaction)), ...fields };
  await storeDeviceValue(transaction, DEVICE_SETTINGS_KEY, deviceSettingsSchema.parse(settings));
  transaction.markChanged("deviceSettings");
}

export async function selectTeacherSettings(reader: SqlReader): Promise<TeacherSettings> {
  const settings = await selectRecord(reader, "teacherSettings", DEFAULT_TEACHER_SETTINGS.id);
  return settings ?? DEFAULT_TEACHER_SETTINGS;
}

export function updateTeacherSettings(
  transaction: Transaction,
  fields: Partial<TeacherSettings>,
): Promise<void> {
  return writeChanges(transaction, [
    createRecord("teacherSettings", DEFAULT_TEACHER_SETTINGS),
    updateRecord("teacherSettings", DEFAULT_TEACHER_SETTINGS.id, fields),
  ]);
}
