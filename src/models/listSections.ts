import { deburr, memoize } from "es-toolkit";

import { getTextComparator } from "./collation";
import { normalizeSearchText } from "./search";
import { compareSlots, type Slot } from "./slot";

const NON_LETTER_HEADING = "#";
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7, null];

/** Empty text and a null weekday head the items without a value. */
export type SectionHeading =
  { kind: "text"; text: string } | { kind: "weekday"; weekday: number | null };

export interface ListSection<Item> {
  heading: SectionHeading;
  items: Item[];
}

// Each function takes `items` in name order, and that order breaks ties within a section.

export function sectionByInitial<Item>(
  items: Item[],
  getName: (item: Item) => string,
  language: string,
): ListSection<Item>[] {
  const getHeading = getInitialResolver(language);
  return collectTextSections(items, (item) => getHeading([...getName(item)][0] ?? ""), String);
}

/** Values that differ only in case or accents share a section. */
export function sectionByText<Item>(
  items: Item[],
  getText: (item: Item) => string,
  language: string,
): ListSection<Item>[] {
  const compareText = getTextComparator(language);
  return collectTextSections(items, getText, memoize(normalizeSearchText)).sort((left, right) =>
    compareText(left.heading.text, right.heading.text),
  );
}

export function sectionByWeekday<Item>(
  items: Item[],
  getSlot: (item: Item) => Slot | undefined,
): ListSection<Item>[] {
  const compareItems = (left: Item, right: Item): number => {
    const [leftSlot, rightSlot] = [getSlot(left), getSlot(right)];
    return leftSlot && rightSlot ? compareSlots(leftSlot, rightSlot) : 0;
  };
  return WEEKDAYS.map((weekday): ListSection<Item> => ({
    heading: { kind: "weekday", weekday },
    items: items.filter((item) => (getSlot(item)?.weekday ?? null) === weekday).sort(compareItems),
  })).filter((section) => section.items.length > 0);
}

export function filterSections<Item>(
  sections: ListSection<Item>[],
  isIncluded: (item: Item) => boolean,
): ListSection<Item>[] {
  return sections
    .map(({ heading, items }) => ({ heading, items: items.filter(isIncluded) }))
    .filter((section) => section.items.length > 0);
}

function collectTextSections<Item>(
  items: Item[],
  getText: (item: Item) => string,
  getKey: (text: string) => string,
) {
  const sections = new Map<string, { heading: { kind: "text"; text: string }; items: Item[] }>();
  for (const item of items) {
    const text = getText(item);
    const key = getKey(text);
    const section = sections.get(key) ?? { heading: { kind: "text", text }, items: [] };
    section.items.push(item);
    sections.set(key, section);
  }
  return [...sections.values()];
}

/** An accent is dropped unless it makes a letter of its own: "Ö" goes under O, Spanish "Ñ" under Ñ. */
const getInitialResolver = memoize((language: string) => {
  const collator = new Intl.Collator(language, { sensitivity: "base" });
  return memoize((character: string): string => {
    if (!/\p{L}/u.test(character)) return NON_LETTER_HEADING;
    const baseLetter = deburr(character).charAt(0);
    return (collator.compare(baseLetter, character) === 0 ? baseLetter : character).toUpperCase();
  });
});
