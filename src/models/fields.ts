import { z } from "zod";

import { ValidationMessage } from "./validationMessage";

export const MAX_TEXT_LENGTH = 10_000;
const MIN_DURATION_MINUTES = 5;
const MAX_DURATION_MINUTES = 600;

export const idSchema = z.uuid();

/** Optional text is the empty string, never null. */
export const textSchema = z.string().trim().max(MAX_TEXT_LENGTH, ValidationMessage.textTooLong);
export const requiredTextSchema = textSchema.min(1, ValidationMessage.required);

export const dateSchema = z.iso.date(ValidationMessage.date);
export const timeSchema = z.iso.time({ precision: -1, error: ValidationMessage.time });
export const dateTimeSchema = z
  .string(ValidationMessage.date)
  .regex(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$/, { error: ValidationMessage.date, abort: true })
  .pipe(z.iso.datetime({ local: true, precision: -1, error: ValidationMessage.date }));

/** Epoch milliseconds. */
export const timestampSchema = z.int().nonnegative();

export const durationSchema = z
  .int(ValidationMessage.duration)
  .min(MIN_DURATION_MINUTES, ValidationMessage.duration)
  .max(MAX_DURATION_MINUTES, ValidationMessage.duration);

export const emailSchema = textSchema.refine(
  (email) => email === "" || (z.regexes.unicodeEmail.test(email) && /@.+\..+$/.test(email)),
  ValidationMessage.email,
);

export function isHttpLink(link: string): boolean {
  return /^https?:\/\/\S+$/i.test(link);
}

export const linkSchema = textSchema.refine(isHttpLink, ValidationMessage.link);
export const optionalLinkSchema = textSchema.refine(
  (link) => link === "" || isHttpLink(link),
  ValidationMessage.link,
);

/** A grade on any scale; null is a blank. `createGradeSchema` narrows it to one course. */
export const gradeSchema = z
  .number(ValidationMessage.number)
  .min(0, ValidationMessage.grade100)
  .max(100, ValidationMessage.grade100)
  .nullable();

export function createGradeSchema(gradeScale: 10 | 100) {
  const message = gradeScale === 10 ? ValidationMessage.grade10 : ValidationMessage.grade100;
  return z.number(message).min(0, message).max(gradeScale, message).nullable();
}
