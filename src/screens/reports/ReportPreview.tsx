import { useMemo } from "react";
import { View } from "react-native";

import { SectionedCardList, type CardSection } from "../../components/lists/SectionedCardList";
import { StatTiles } from "../../components/lists/StatTiles";
import { AppText } from "../../components/text/AppText";
import type { ReportData } from "../../models/report";
import { buildReport } from "../../services/reports/buildReport";
import type { ReportOptions } from "../../services/reports/ReportContext";
import type { ReportDocument } from "../../services/reports/reportDocument";
import { type PreviewItem, ReportPreviewRow } from "./ReportPreviewRow";

/** One card for each table; the first of a section carries the section's title. */
function buildPreviewSections(report: ReportDocument): CardSection<PreviewItem>[] {
  return report.sections.flatMap(({ title, tables }): CardSection<PreviewItem>[] => {
    if (tables.length === 0) {
      return [
        {
          key: title,
          title,
          items: [{ key: "empty", kind: "message", text: report.emptyMessage }],
        },
      ];
    }
    return tables.map(({ caption, columns, rows }, tableIndex) => {
      const items = rows.map((row, index): PreviewItem => ({
        key: String(index),
        kind: "row",
        row,
        columns,
      }));
      if (caption) items.unshift({ key: "caption", kind: "caption", text: caption });
      return { key: `${title}/${tableIndex}`, title: tableIndex === 0 ? title : undefined, items };
    });
  });
}

/** The content of the PDF, laid out for a narrow screen. */
export function ReportPreview({ data, options }: { data: ReportData; options: ReportOptions }) {
  const report = useMemo(() => buildReport(data, options), [data, options]);
  const sections = useMemo(() => buildPreviewSections(report), [report]);

  return (
    <View className="w-full max-w-form flex-1 self-center">
      <SectionedCardList
        tabIndex={0}
        header={
          <View className="gap-3 pb-2 pt-1">
            <View className="gap-0.5 px-1">
              <AppText variant="label" color="action">
                {report.eyebrow}
              </AppText>
              <AppText role="heading" variant="title">
                {report.title}
              </AppText>
              {report.subtitle ? <AppText variant="subtitle">{report.subtitle}</AppText> : null}
              <AppText variant="subtitle">{report.period}</AppText>
            </View>
            <StatTiles stats={report.figures} />
          </View>
        }
        sections={sections}
        scrollResetKey={report.title}
        getItemKey={({ key }) => key}
        renderItem={(item) => <ReportPreviewRow item={item} />}
      />
    </View>
  );
}
