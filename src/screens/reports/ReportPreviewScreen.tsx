import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../components/buttons/IconButton";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { REPORT_SECTIONS } from "../../models/report";
import { useGetReportDataQuery } from "../../store/reportsApi";
import { useTeacherSettings } from "../../store/settingsApi";
import { useRoster } from "../students/useRoster";
import { ReportExportBar } from "./ReportExportBar";
import { ReportPreview } from "./ReportPreview";
import { useReportTargetIds } from "./useReportTargetIds";

export function ReportPreviewScreen({ route: { params } }: ScreenProps<"ReportPreview">) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { nameOrder } = useTeacherSettings();
  const rosterQuery = useRoster();
  const targetIds = useReportTargetIds(params);
  const [index, setIndex] = useState(0);
  const targetId = targetIds[Math.min(index, targetIds.length - 1)];
  const termId = params.termId ?? null;
  const query = useGetReportDataQuery(targetId ? { targetId, termId } : skipToken);

  const options = useMemo(() => {
    const sections = REPORT_SECTIONS.filter(
      (name) => params.sections?.split(",").includes(name) ?? true,
    );
    return { sections, formatter, nameOrder, today };
  }, [params.sections, formatter, nameOrder, today]);

  return (
    <DetailScreen
      title={t("reports.preview")}
      isScrollable={false}
      toolbar={
        targetIds.length > 1 && (
          <View className="-my-1 flex-row items-center justify-center gap-3">
            <IconButton
              icon="chevron-left"
              label={t("activities.previous")}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <AppText variant="label" isTabular>
              {t("reports.fraction", { part: index + 1, total: targetIds.length })}
            </AppText>
            <IconButton
              icon="chevron-right"
              label={t("activities.next")}
              isDisabled={index >= targetIds.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        )
      }
      footer={
        targetId && query.data && <ReportExportBar request={{ ...options, targetIds, termId }} />
      }
    >
      <QueryContent query={targetId ? query : { ...rosterQuery, data: rosterQuery.data && null }}>
        {(data) => <ReportPreview data={data} options={options} />}
      </QueryContent>
    </DetailScreen>
  );
}
