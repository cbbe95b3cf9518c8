import type { CardSection } from "../../components/lists/SectionedCardList";
import type { ListSection, SectionHeading } from "../../models/listSections";
import type { Formatter } from "../../translations/formatter";

function describeHeading(heading: SectionHeading, formatter: Formatter): string {
  if (heading.kind === "text") return heading.text;
  return heading.weekday === null ? "" : formatter.formatWeekday(heading.weekday);
}

/** `missingValueTitle` heads the items without a value, such as "No level". */
export function buildCardSections<Item>(
  sections: ListSection<Item>[],
  formatter: Formatter,
  missingValueTitle: string,
): CardSection<Item>[] {
  return sections.map(({ heading, items }) => {
    const title = describeHeading(heading, formatter);
    return { key: `section:${title}`, title: title || missingValueTitle, items };
  });
}
