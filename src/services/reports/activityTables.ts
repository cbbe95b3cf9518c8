import { compact } from "es-toolkit";

import type { Activity, ActivityType } from "../../models/activity";
import { PERFORMANCE_TYPES } from "../../models/report";
import { getActivityLabel } from "../../translations/describeActivityFields";
import { joinDetails } from "../../translations/joinDetails";
import { buildNumberColumn, buildTextColumn, type ReportContext } from "./ReportContext";
import type { ReportTable } from "./reportDocument";

function listAttendedActivities({ data }: ReportContext, types: ActivityType[]): Activity[] {
  return data.entries
    .filter(({ participation }) => participation?.attendance !== "absent")
    .map(({ activity }) => activity)
    .filter(({ type }) => types.includes(type));
}

/** In a student's report, a group's activity also names the group. */
function describeActivity(context: ReportContext, activity: Activity): string {
  const namesGroup = !context.isGroupReport && activity.groupId !== null;
  return joinDetails(
    getActivityLabel(context.t, activity),
    namesGroup && context.getClassName(activity.groupId),
  );
}

export function buildRepertoireTables(context: ReportContext): ReportTable[] {
  const { t, data, piecesById, compareText, isGroupReport } = context;
  const assignedPieces = data.assignments
    .flatMap(({ pieceId, groupId, status }) => {
      const piece = piecesById[pieceId];
      return piece ? [{ piece, groupId, status }] : [];
    })
    .sort(
      (left, right) =>
        compareText(left.piece.composer, right.piece.composer) ||
        compareText(left.piece.title, right.piece.title),
    );

  const titles = [
    t("reports.piece"),
    t("reports.composer"),
    ...(isGroupReport ? [] : [t("reports.class")]),
    t("reports.status"),
  ];
  const rows = context.sortByClass(assignedPieces).map(({ piece, groupId, status }) => ({
    cells: [
      piece.title,
      piece.composer,
      ...(isGroupReport ? [] : [context.getClassName(groupId)]),
      t(`repertoire.statuses.${status}`),
    ],
  }));
  return [{ columns: titles.map(buildTextColumn), rows }];
}

export function buildRecitalTables(context: ReportContext): ReportTable[] {
  const { t, dateColumn, piecesById } = context;
  const rows = listAttendedActivities(context, PERFORMANCE_TYPES).map((activity) => ({
    cells: [context.buildDateCell(activity.start), describeActivity(context, activity)],
    notes: compact(activity.pieceIds.map((pieceId) => piecesById[pieceId])).map((piece) =>
      joinDetails(piece.composer, piece.title),
    ),
    link: activity.recordingUrl || undefined,
  }));
  return [{ columns: [dateColumn, buildTextColumn(t("reports.activity"))], rows }];
}

export function buildTutoringTables(context: ReportContext): ReportTable[] {
  const { t, dateColumn, isGroupReport } = context;
  const rows = listAttendedActivities(context, ["tutoring"]).map((activity) => {
    const { start, durationMin, content, tasks, groupId } = activity;
    // The notes of a group session can be about other students.
    const includesNotes = isGroupReport || groupId === null;
    return {
      cells: [
        context.buildDateCell(start),
        describeActivity(context, activity),
        context.buildCountCell(durationMin),
      ],
      notes: includesNotes ? compact([content, tasks && t("reports.tasks", { tasks })]) : [],
    };
  });
  const columns = [
    dateColumn,
    buildTextColumn(t("reports.activity")),
    buildNumberColumn(t("reports.minutes")),
  ];
  return [{ columns, rows }];
}
