import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon } from "../../../components/icons/Icon";
import { useCourse } from "../../../hooks/useCourse";
import type { Assignment } from "../../../models/assignment";
import { AssignmentSheet } from "./AssignmentSheet";
import { StatusBadge } from "./StatusBadge";

interface StatusButtonProps {
  assignment: Assignment;
  /** The title of the row: the piece, or the student or group. */
  name: string;
}

export function StatusButton({ assignment, name }: StatusButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const badge = <StatusBadge status={assignment.status} />;
  if (useCourse().archived) return badge;

  const status = t(`repertoire.statuses.${assignment.status}`);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t("repertoire.changeStatus", { status, name })}
        onPress={() => setIsOpen(true)}
        className="-my-1.5 -ml-3 -mr-1 min-h-11 flex-row items-center gap-0.5 active:opacity-60"
      >
        {badge}
        <Icon name="expand-more" size={18} />
      </Pressable>
      {isOpen && (
        <AssignmentSheet assignment={assignment} title={name} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
