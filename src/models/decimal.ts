/** Accepts "7.5" and "7,5". Returns null for blank `text` and NaN for anything but a number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(",", ".");
  if (normalizedText === "") return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
