import { round } from "es-toolkit";

const SIGNIFICANT_DECIMAL_COUNT = 6;

/** Accepts "7.5" and "7,5". Returns null for blank `text` and NaN for anything but a number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(",", ".");
  if (normalizedText === "") return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Rounds half up, also where floating point puts a mean just below the half (8.149999…). */
export function roundToTenth(value: number): number {
  return Math.round(round(value * 10, SIGNIFICANT_DECIMAL_COUNT)) / 10;
}
