import { useBackgroundServices } from "../../hooks/useBackgroundServices";
import { CalendarExportCard } from "./CalendarExportCard";
import { CalendarSyncCard } from "./CalendarSyncCard";

/** The sync switch, or the file export where the platform has no system calendar. */
export function SystemCalendarCard() {
  const { systemCalendar } = useBackgroundServices();
  return systemCalendar ? <CalendarSyncCard service={systemCalendar} /> : <CalendarExportCard />;
}
