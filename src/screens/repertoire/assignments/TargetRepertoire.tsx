import { useTranslation } from "react-i18next";

import { Section } from "../../../components/lists/Section";
import { isInProgress } from "../../../models/repertoire";
import { getTargetReference, type Target } from "../../../models/target";
import { CurrentRepertoireSection } from "./CurrentRepertoireSection";
import { RepertoireRows } from "./RepertoireRows";
import { useRepertoire } from "./useRepertoire";

/** The Repertoire sub-tab of a student or a group. */
export function TargetRepertoire({ target }: { target: Target }) {
  const { t } = useTranslation();
  const { data: entries = [] } = useRepertoire(getTargetReference(target));
  const groupEntries = entries.filter(({ groupName }) => groupName !== null);
  const pastEntries = entries.filter(
    ({ assignment, groupName }) => groupName === null && !isInProgress(assignment),
  );
  return (
    <>
      <CurrentRepertoireSection isOwnOnly target={target} />
      {groupEntries.length > 0 && (
        <Section title={t("repertoire.inGroups")}>
          <RepertoireRows entries={groupEntries} />
        </Section>
      )}
      {pastEntries.length > 0 && (
        <Section title={t("repertoire.earlier")}>
          <RepertoireRows entries={pastEntries} />
        </Section>
      )}
    </>
  );
}
