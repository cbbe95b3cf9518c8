import { View } from "react-native";

import { AppText } from "../../components/text/AppText";
import {
  getCellText,
  type ReportColumn,
  type ReportRow,
} from "../../services/reports/reportDocument";
import { joinDetails } from "../../translations/joinDetails";

export type PreviewItem = { key: string } & (
  | { kind: "caption" | "message"; text: string }
  | { kind: "row"; row: ReportRow; columns: ReportColumn[] }
);

/** The first cell is the title and a last number the value; the other cells go under the title. */
function splitRow({ cells }: ReportRow, columns: ReportColumn[]) {
  const [title = "", ...otherTexts] = cells.map(getCellText);
  const hasValue = columns.at(-1)?.kind === "number";
  const value = hasValue ? otherTexts.pop() : undefined;
  const details = otherTexts.map((text, index) => {
    const column = columns[index + 1];
    if (column?.kind !== "number") return text;
    return text !== "0" && `${column.title} ${text}`;
  });
  return { title, subtitle: joinDetails(...details), value, valueLabel: columns.at(-1)?.title };
}

export function ReportPreviewRow({ item }: { item: PreviewItem }) {
  if (item.kind !== "row") {
    const isCaption = item.kind === "caption";
    return (
      <AppText
        variant={isCaption ? "label" : "body"}
        weight={isCaption ? "semibold" : "regular"}
        color={isCaption ? "class" : "textMuted"}
        className="px-3.5 py-3"
      >
        {item.text}
      </AppText>
    );
  }

  const { notes = [], link, isTotal } = item.row;
  const { title, subtitle, value, valueLabel } = splitRow(item.row, item.columns);
  return (
    <View accessible className="gap-1 px-3.5 py-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-px">
          <AppText weight={isTotal ? "semibold" : "medium"}>{title}</AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {value ? (
          <View className="max-w-[40%] items-end">
            <AppText variant="rowTitle" isTabular>
              {value}
            </AppText>
            <AppText variant="tiny" color="textMuted">
              {valueLabel}
            </AppText>
          </View>
        ) : null}
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" color="text">
          {notes.join("\n")}
        </AppText>
      )}
      {link ? (
        <AppText variant="caption" color="action">
          {link}
        </AppText>
      ) : null}
    </View>
  );
}
