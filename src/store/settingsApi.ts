import {
  selectDeviceSettings,
  selectTeacherSettings,
  updateDeviceSettings,
  updateTeacherSettings,
} from "../database/settings";
import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from "../models/deviceSettings";
import { DEFAULT_TEACHER_SETTINGS, type TeacherSettings } from "../models/teacherSettings";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

export const settingsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getDeviceSettings: build.query(defineQuery(selectDeviceSettings, ["deviceSettings"])),
    getTeacherSettings: build.query(defineQuery(selectTeacherSettings, ["teacherSettings"])),
    updateDeviceSettings: build.mutation<void, Partial<DeviceSettings>>({
      ...defineMutation(updateDeviceSettings),
      // A sort order or view changes on screen before the write commits.
      onQueryStarted(fields, { dispatch, queryFulfilled }): void {
        const patch = dispatch(
          settingsApi.util.updateQueryData("getDeviceSettings", undefined, (settings) => ({
            ...settings,
            ...fields,
          })),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    updateTeacherSettings: build.mutation(defineMutation(updateTeacherSettings)),
  }),
});

export const { useUpdateDeviceSettingsMutation, useUpdateTeacherSettingsMutation } = settingsApi;

// `createStore` keeps both queries subscribed, so these hooks only read the cache.

export function useDeviceSettings(): DeviceSettings {
  return settingsApi.endpoints.getDeviceSettings.useQueryState(undefined, {
    selectFromResult: ({ data }) => data ?? DEFAULT_DEVICE_SETTINGS,
  });
}

export function useTeacherSettings(): TeacherSettings {
  return settingsApi.endpoints.getTeacherSettings.useQueryState(undefined, {
    selectFromResult: ({ data }) => data ?? DEFAULT_TEACHER_SETTINGS,
  });
}
