import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { TextButton } from "../../components/buttons/TextButton";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { showToast } from "../../components/feedback/showToast";
import { AppText } from "../../components/text/AppText";
import { useNotebook } from "../../hooks/useNotebook";
import { useServices } from "../../hooks/useServices";
import {
  exportReports,
  type ReportExport,
  type ReportFormat,
} from "../../services/reports/exportReports";

export function ReportExportBar({ request }: { request: Omit<ReportExport, "format"> }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const services = useServices();
  const [completedCount, setCompletedCount] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const count = request.targetIds.length;

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(format: ReportFormat) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setCompletedCount(0);
    try {
      await exportReports(notebook, services, {
        ...request,
        format,
        signal,
        onProgress: setCompletedCount,
      });
    } catch {
      if (!signal.aborted) showToast(t("reports.exportFailed"));
    }
    if (!signal.aborted) setCompletedCount(null);
  }

  function cancelExport() {
    controllerRef.current?.abort();
    setCompletedCount(null);
  }

  if (completedCount !== null) {
    const label = t("reports.creating", {
      part: Math.min(completedCount + 1, count),
      total: count,
    });
    return (
      <View className="min-h-12 flex-row items-center gap-4">
        <View className="flex-1 gap-1.5">
          <AppText variant="label" isTabular>
            {label}
          </AppText>
          <ProgressBar
            label={label}
            progress={count > 1 ? completedCount / count : undefined}
            isAnimated={count === 1}
          />
        </View>
        <TextButton label={t("common.cancel")} onPress={cancelExport} />
      </View>
    );
  }

  const canCreatePdf = services.printer.createPdf !== null;
  return (
    <View className="flex-row gap-2">
      <Button
        variant="neutral"
        label="CSV"
        aria-label={t("reports.shareCsv")}
        onPress={() => void startExport("csv")}
      />
      <Button
        className="flex-1"
        icon={canCreatePdf ? "picture-as-pdf" : "print"}
        label={canCreatePdf ? t("reports.sharePdf", { count }) : t("reports.print")}
        onPress={() => void startExport("pdf")}
      />
    </View>
  );
}
