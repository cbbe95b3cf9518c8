import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../text/AppText";
import { ActionRow } from "./ActionRow";
import { Card } from "./Card";
import { CardList } from "./CardList";

const PAGE_SIZE = 20;

interface PagedCardListProps<Item> {
  items: Item[];
  /** Each row needs a key. */
  renderItem: (item: Item) => ReactElement;
  emptyMessage: string;
  initialRowCount?: number;
}

/** A long list inside a scrolling page: it ends in "Show more" instead of scrolling itself. */
export function PagedCardList<Item>({
  items,
  renderItem,
  emptyMessage,
  initialRowCount = 5,
}: PagedCardListProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (items.length === 0) {
    return (
      <Card>
        <AppText color="textMuted">{emptyMessage}</AppText>
      </Card>
    );
  }
  return (
    <CardList>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <ActionRow
          icon="expand-more"
          label={t("activities.showMore")}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </CardList>
  );
}
