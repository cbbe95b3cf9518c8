import { memoize } from "es-toolkit";

export type TextComparator = (left: string, right: string) => number;

/** Orders by the language's alphabet, "Grade 2" before "Grade 10", and empty text last. */
export const getTextComparator = memoize((language: string): TextComparator => {
  const collator = new Intl.Collator(language, { numeric: true });
  return (left, right) =>
    Number(left === "") - Number(right === "") || collator.compare(left, right);
});
