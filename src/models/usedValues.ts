import { sectionByText } from "./listSections";

export interface UsedValue {
  value: string;
  count: number;
}

/** Counts the distinct non-empty values, ignoring case and accents, in alphabetical order. */
export function countUsedValues(values: string[], language: string): UsedValue[] {
  return sectionByText(values, (value) => value, language).flatMap(({ items }) =>
    items[0] ? [{ value: items[0], count: items.length }] : [],
  );
}

/** Returns the distinct non-empty values, the most used first. */
export function listSuggestions(values: string[], language: string): string[] {
  return countUsedValues(values, language)
    .sort((left, right) => right.count - left.count)
    .map(({ value }) => value);
}
