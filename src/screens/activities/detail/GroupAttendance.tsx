import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../../components/feedback/Banner";
import { SearchBox } from "../../../components/inputs/SearchBox";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { NoResultsState } from "../../../components/states/NoResultsState";
import { AppText } from "../../../components/text/AppText";
import type { ActivityDetail } from "../../../database/activityDetail";
import { useRowLimit } from "../../../hooks/useRowLimit";
import { countAttendance, type Participant } from "../../../models/attendance";
import { isLargeGroup, type ParticipantSection } from "../../../models/participantSections";
import { createSearchMatcher, normalizeSearchText } from "../../../models/search";
import { getFullName } from "../../../models/studentName";
import { describeAttendanceCounts } from "../describeActivity";
import { ParticipantRow } from "./ParticipantRow";

interface GroupAttendanceProps {
  detail: ActivityDetail;
  sections: ParticipantSection[];
  onOpenParticipant: (studentId: string) => void;
}

export function GroupAttendance({ detail, sections, onOpenParticipant }: GroupAttendanceProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const { item, participants } = detail;

  const matchesSearch = createSearchMatcher(searchText);
  const isMatch = ({ student }: Participant) =>
    matchesSearch(normalizeSearchText(`${getFullName(student)} ${student.instrument}`));
  const rowLimit = useRowLimit(participants.length);
  const visibleParticipants = new Set(
    sections
      .flatMap((section) => section.participants)
      .filter(isMatch)
      .slice(0, rowLimit),
  );
  const visibleSections = sections
    .map((section) => ({
      ...section,
      matches: section.participants.filter((participant) => visibleParticipants.has(participant)),
    }))
    .filter((section) => section.matches.length > 0);

  return (
    <Section
      title={t("common.attendance.title")}
      caption={describeAttendanceCounts(t, countAttendance(participants))}
    >
      {participants.length === 0 && <Banner tone="neutral" message={t("activities.noMembers")} />}
      {isLargeGroup(participants) && (
        <SearchBox
          placeholder={t("activities.searchParticipants")}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {participants.length > 0 && visibleSections.length === 0 && (
        <NoResultsState onClear={() => setSearchText("")} />
      )}
      {visibleSections.map((section) => (
        <View key={section.instrument} className="gap-1.5">
          {section.instrument !== null && (
            <View className="flex-row items-center justify-between gap-3 px-1 pt-1">
              <AppText role="heading" variant="label" weight="semibold" className="shrink">
                {section.instrument || t("activities.noInstrument")}
              </AppText>
              {item.activity.status === "completed" && (
                <AppText variant="caption">
                  {t("activities.attendedCount", {
                    attendedCount: section.attendedCount,
                    total: section.participants.length,
                  })}
                </AppText>
              )}
            </View>
          )}
          <CardList>
            {section.matches.map((participant) => (
              <ParticipantRow
                key={participant.student.id}
                item={item}
                participant={participant}
                onOpen={onOpenParticipant}
              />
            ))}
          </CardList>
        </View>
      ))}
    </Section>
  );
}
