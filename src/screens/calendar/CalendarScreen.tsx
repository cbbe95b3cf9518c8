import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AddButton } from "../../components/buttons/AddButton";
import { IconButton } from "../../components/buttons/IconButton";
import { SwipeArea } from "../../components/calendar/SwipeArea";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { TabScreen } from "../../components/layout/TabScreen";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import {
  addPeriods,
  CALENDAR_VIEWS,
  type CalendarView,
  getVisibleRange,
} from "../../models/calendarPeriod";
import { isDateInRange } from "../../models/dates";
import { useDeviceSettings, useUpdateDeviceSettingsMutation } from "../../store/settingsApi";
import { AgendaView } from "./AgendaView";
import { type CalendarFilter, CalendarFilterChips, NO_FILTER } from "./CalendarFilterChips";
import { describePeriod } from "./describePeriod";
import { MonthView } from "./MonthView";
import { SystemCalendarCard } from "./SystemCalendarCard";
import { WeekView } from "./WeekView";

// Below these heights the card would leave no room for the calendar. Settings has it too.
const MIN_HEIGHT_FOR_SYNC_CARD = { month: 700, week: 450, agenda: 450 };

export function CalendarScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const course = useCourse();
  const today = useToday();
  const { isWide } = useWindowLayout();
  const { height, fontScale } = useWindowDimensions();
  const isDesktop = useServices().appInfo.formFactor === "desktop";
  const { calendarView: view } = useDeviceSettings();
  const [updateSettings] = useUpdateDeviceSettingsMutation();
  // Null follows today, also past midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  // Null hides the chips, so a filter never applies unseen.
  const [filter, setFilter] = useState<CalendarFilter | null>(null);

  const date = selectedDate ?? today;
  const range = getVisibleRange(view, date, formatter.firstWeekday);
  const isOnToday = view === "week" ? isDateInRange(today, range) : date === today;
  const scope = { courseId: course.id, type: filter?.type, targetIds: filter?.targetIds };

  const showView = (calendarView: CalendarView) => void updateSettings({ calendarView });
  const movePeriod = (direction: number) => setSelectedDate(addPeriods(view, date, direction));

  function openDay(openedDate: string) {
    setSelectedDate(openedDate);
    showView("agenda");
  }

  return (
    <TabScreen
      {...describePeriod(view, date, course, today, formatter)}
      isScrollable={false}
      action={
        // Beside Today the buttons lose their circles and gaps, to leave room for the month's name.
        <View className={clsx("flex-row items-center", isOnToday && "gap-2")}>
          {!isOnToday && (
            <IconButton
              icon="today"
              label={t("common.today")}
              onPress={() => setSelectedDate(null)}
            />
          )}
          <IconButton
            icon={filter ? "filter-list-off" : "filter-list"}
            variant={isOnToday ? "surface" : "plain"}
            color={filter ? "action" : "text"}
            label={filter ? t("calendar.clearFilter") : t("calendar.filter")}
            onPress={() => setFilter(filter ? null : NO_FILTER)}
          />
          <AddButton onPress={() => navigation.navigate("ActivityForm")} />
        </View>
      }
      toolbar={
        <>
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <SegmentedControl
                label={t("calendar.view")}
                options={CALENDAR_VIEWS.map((value) => ({
                  value,
                  label: t(`calendar.views.${value}`),
                }))}
                value={view}
                onChange={showView}
              />
            </View>
            {(isWide || isDesktop) && (
              <>
                <IconButton
                  icon="chevron-left"
                  variant="surface"
                  label={t(`calendar.previous.${view}`)}
                  onPress={() => movePeriod(-1)}
                />
                <IconButton
                  icon="chevron-right"
                  variant="surface"
                  label={t(`calendar.next.${view}`)}
                  onPress={() => movePeriod(1)}
                />
              </>
            )}
          </View>
          {filter && <CalendarFilterChips filter={filter} onChange={setFilter} />}
        </>
      }
    >
      <View className="flex-1 overflow-hidden pb-2.5 pt-1">
        <SwipeArea isEnabled={!isDesktop} onSwipe={movePeriod}>
          {view === "week" && <WeekView scope={scope} date={date} onOpenDay={openDay} />}
          {view === "month" && (
            <MonthView scope={scope} date={date} onSelectDate={setSelectedDate} />
          )}
          {view === "agenda" && (
            <AgendaView scope={scope} date={date} onShowNext={() => movePeriod(1)} />
          )}
        </SwipeArea>
      </View>
      {height / fontScale >= MIN_HEIGHT_FOR_SYNC_CARD[view] && (
        <View className="px-4 pb-3">
          <SystemCalendarCard />
        </View>
      )}
    </TabScreen>
  );
}
