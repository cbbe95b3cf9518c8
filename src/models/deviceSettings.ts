import { z } from "zod";

import { ACTIVITY_TYPES } from "./activity";
import { PIECE_SORTS } from "./pieceList";

export const LANGUAGES = ["en", "es", "fr", "de", "it"] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export const REMINDER_TYPES = [...ACTIVITY_TYPES, "assessment"] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** Settings that stay on one device. Each has a default, so adding one needs no migration. */
export const deviceSettingsSchema = z.object({
  /** Null follows the device's language. */
  language: z.enum(LANGUAGES).nullable().default(null),
  theme: z.enum(THEME_PREFERENCES).default("system"),
  studentSort: z.enum(["name", "level", "schedule"]).default("name"),
  groupSort: z.enum(["name", "subject", "level", "schedule"]).default("name"),
  pieceSort: z.enum(PIECE_SORTS).default("composer"),
  calendarView: z.enum(["month", "week", "agenda"]).default("week"),
  calendarSync: z.boolean().default(false),
  areRemindersEnabled: z.boolean().default(false),
  reminderTypes: z.array(z.enum(REMINDER_TYPES)).default([...REMINDER_TYPES]),
  notifyLeadMin: z.int().nonnegative().default(15),
  isPasscodeSet: z.boolean().default(false),
  biometric: z.boolean().default(false),
  /** Minutes in the background after which the app locks. */
  lockTimeoutMin: z.int().nonnegative().default(1),
  isSignInOfferDismissed: z.boolean().default(false),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const DEFAULT_DEVICE_SETTINGS = deviceSettingsSchema.parse({});
