import { compact } from "es-toolkit";

import type { RecordData } from "../../../models/recordChange";
import { getRecordName } from "../../../models/sync/recordName";
import { isItemList, type ReplacedEdit } from "../../../models/sync/replacedEdit";
import { i18n } from "../../../translations/i18n";
import {
  describeField,
  describeValue,
  type DescriptionContext,
  HIDDEN_FIELDS,
} from "./describeValue";

export interface ValueComparison {
  label: string;
  replacedText: string;
  /** Null if the record was deleted. */
  currentText: string | null;
}

/** Names the edited record, such as "Lucía Ferrer" with "Class · Mon 11 Jan, 17:00". */
export function describeEditedRecord({ type, data }: ReplacedEdit, context: DescriptionContext) {
  const getReferenced = (id: unknown) =>
    (typeof id === "string" && context.referencedData[id]) || {};
  const referencedNames = [data.studentId, data.groupId, data.pieceId].map((id) =>
    getRecordName(getReferenced(id)),
  );
  const typeName = i18n.t(`sync.types.${type}`, { defaultValue: type });
  const activity = type === "activity" ? data : getReferenced(data.activityId);
  const activityDetails = ["type", "start"].map((field) =>
    describeValue(field, activity[field], context),
  );
  return {
    title: compact([...referencedNames, getRecordName(data)]).join(" · ") || typeName,
    subtitle: compact(activityDetails).join(" · ") || typeName,
  };
}

export function compareValues(
  { data, lostValue }: ReplacedEdit,
  currentData: RecordData | undefined,
  context: DescriptionContext,
): ValueComparison[] {
  if (lostValue.kind === "item") {
    const { listField, item } = lostValue;
    const items = currentData?.[listField];
    const currentItem = isItemList(items) ? items.find(({ id }) => id === item.id) : undefined;
    return compareFields(
      { [listField]: item },
      currentData && { [listField]: currentItem },
      context,
    );
  }
  return compareFields(lostValue.kind === "fields" ? lostValue.values : data, currentData, context);
}

function compareFields(
  replacedData: RecordData,
  currentData: RecordData | undefined,
  context: DescriptionContext,
): ValueComparison[] {
  return Object.entries(replacedData)
    .filter(([field, value]) => !HIDDEN_FIELDS.includes(field) && (currentData || value !== false))
    .map(([field, value]) => ({
      label: describeField(field),
      replacedText: describeValue(field, value, context),
      currentText: currentData ? describeValue(field, currentData[field], context) : null,
    }))
    .filter(({ replacedText, currentText }) => replacedText !== "" || Boolean(currentText));
}
