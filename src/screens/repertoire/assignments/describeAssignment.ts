import type { TFunction } from "i18next";

import type { Assignment } from "../../../models/assignment";
import type { Formatter } from "../../../translations/formatter";

/** "since October" */
export function describeStart(t: TFunction, formatter: Formatter, { startedAt }: Assignment) {
  return t("repertoire.since", { month: formatter.formatDate(startedAt, "month") });
}
