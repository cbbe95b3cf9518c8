import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { HintCard } from "../../students/detail/HintCard";

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 20;

interface PagedCardListProps<Item> {
  items: Item[];
  /** Each row needs a key. */
  renderItem: (item: Item) => ReactElement;
  emptyMessage: string;
}

export function PagedCardList<Item>({ items, renderItem, emptyMessage }: PagedCardListProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return <HintCard message={emptyMessage} />;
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
