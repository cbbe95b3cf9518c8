import type { ParseKeys } from "i18next";

import { isStorageFullError } from "../models/storageErrors";
import { i18n } from "./i18n";

/** Accepts an Error or the serialized error of a store endpoint. */
export function describeSaveError(error: unknown): string {
  const errorName = typeof error === "object" && error !== null && "name" in error && error.name;
  if (errorName === "ArchivedCourseError") return i18n.t("common.saveFailedArchived");
  if (errorName === "RecordNotFoundError") return i18n.t("common.saveFailedDeleted");
  if (isStorageFullError(error)) return i18n.t("common.saveFailedStorageFull");
  return i18n.t("common.saveFailed");
}

/** A schema's `message` is a translation key; zod's own English messages get a general text. */
export function describeFieldError(error: { message?: string } | undefined): string | undefined {
  if (!error) return undefined;
  const messageKey = error.message ?? "";
  return i18n.t(i18n.exists(messageKey) ? (messageKey as ParseKeys) : "validation.invalid");
}
