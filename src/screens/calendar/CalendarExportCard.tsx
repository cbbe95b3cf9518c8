import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components/feedback/showToast";
import { Icon } from "../../components/icons/Icon";
import { CardList } from "../../components/lists/CardList";
import { ListRow } from "../../components/lists/ListRow";
import { useCourse } from "../../hooks/useCourse";
import { useNotebook } from "../../hooks/useNotebook";
import { useServices } from "../../hooks/useServices";
import { exportCalendarFile } from "../../services/calendar/exportCalendarFile";

export function CalendarExportCard() {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const services = useServices();
  const course = useCourse();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile() {
    setIsExporting(true);
    try {
      const count = await exportCalendarFile(notebook, services, course);
      showToast(
        count > 0 ? t("systemCalendar.exported", { count }) : t("systemCalendar.nothingToExport"),
      );
    } catch {
      showToast(t("systemCalendar.exportFailed"));
    }
    setIsExporting(false);
  }

  return (
    <CardList>
      <ListRow
        leading={<Icon name="file-download" color="success" />}
        title={t("systemCalendar.export")}
        subtitle={t("systemCalendar.exportHint")}
        isDisabled={isExporting}
        onPress={exportFile}
      />
    </CardList>
  );
}
