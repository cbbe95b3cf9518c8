import {
  type CalendarItem,
  type CalendarItemType,
  getItemTargetName,
  getItemType,
} from "../models/calendarItem";
import { i18n } from "./i18n";
import { joinDetails } from "./joinDetails";

export function getItemTypeLabel(type: CalendarItemType): string {
  return type === "assessment"
    ? i18n.t("common.assessment")
    : i18n.t(`common.activityType.${type}`);
}

/** "Class · Lucía Ferrer". It leaves the app, so it holds no notes, grades or contact details. */
export function getItemTitle(item: CalendarItem, typeLabel = getItemTypeLabel(getItemType(item))) {
  const name = item.kind === "activity" ? item.activity.title : item.subject;
  return joinDetails(typeLabel, name, getItemTargetName(item));
}
