import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { clsx } from "clsx";
import { useEffect, useContext, useMemo, useRef, type ReactElement } from "react";
import { Keyboard, View } from "react-native";

import { ListPaneContext } from "../layout/paneContexts";
import { RefreshControlContext } from "../layout/refreshControlContext";
import { Divider } from "./Divider";
import { ListCell } from "./ListCell";
import { ListRefContext } from "./listRefContext";
import { SectionHeader } from "./SectionHeader";

export interface CardSection<Item> {
  key: string;
  /** A section without a title has no header. */
  title?: string;
  caption?: string;
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: "header"; key: string; title: string; caption?: string }
  | { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface SectionedCardListProps<Item> {
  sections: readonly CardSection<Item>[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled: keep no state in them that belongs to one item. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The list returns to the top when this changes, as after a search or a sort. */
  scrollResetKey?: string;
  /** Set to 0 when no row takes focus, so that a keyboard can still scroll the list. */
  tabIndex?: 0;
}

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };
// FlashList's default on phones. Its default in a browser doubles the rows outside the viewport.
const DRAW_DISTANCE = 250;
// Each batch costs a layout pass, and the default of 2 rows needs five to fill a phone.
const FIRST_DRAW = { initialDrawBatchSize: 10 };
// After a search or a sort the list must not follow the row that was on top.
const UNANCHORED_SCROLLING = { disabled: true };

function flattenSections<Item>(
  sections: readonly CardSection<Item>[],
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections.flatMap(({ key, title, caption, items }) => {
    const rows = items.map((item, index): ListEntry<Item> => ({
      type: "row",
      key: `${key}/${getItemKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0 ? [{ type: "header", key, title, caption }, ...rows] : rows;
  });
}

/** A virtualized list that draws each section as a card. It scrolls and pads itself. */
export function SectionedCardList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
  emptyState,
  scrollResetKey,
  tabIndex,
}: SectionedCardListProps<Item>) {
  const refreshControl = useContext(RefreshControlContext);
  const selectedId = useContext(ListPaneContext)?.selectedId;
  const entries = useMemo(() => flattenSections(sections, getItemKey), [sections, getItemKey]);
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
    if (entry.type === "header")
      return <SectionHeader title={entry.title} caption={entry.caption} />;
    return (
      <View
        className={clsx(
          "overflow-hidden",
          getItemKey(entry.item) === selectedId ? "bg-action-muted" : "bg-surface",
          entry.isFirst && "rounded-t-card",
          entry.isLast && "mb-2 rounded-b-card",
        )}
      >
        {!entry.isFirst && <Divider />}
        {renderItem(entry.item)}
      </View>
    );
  }

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        tabIndex={tabIndex}
        data={entries}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_DRAW}
        refreshControl={refreshControl}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={UNANCHORED_SCROLLING}
        keyboardShouldPersistTaps="handled"
        // In a browser `keyboardDismissMode` would also blur on the scroll reset after a keystroke.
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </ListRefContext>
  );
}
