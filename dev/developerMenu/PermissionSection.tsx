import { CardList } from "../../src/components/lists/CardList";
import { Section } from "../../src/components/lists/Section";
import type { StandIns } from "../standIns/createStandIns";
import { StandInRow } from "./StandInRow";

const PERMISSION_STATES = ["granted", "denied", "undetermined"] as const;

export function PermissionSection({ calendarSync, notifier }: StandIns) {
  return (
    <Section title="Calendar and notifications">
      <CardList>
        <StandInRow
          title="Calendar permission"
          icon="event"
          standIn={calendarSync}
          property="permissionState"
          values={PERMISSION_STATES}
        />
        <StandInRow
          title="Accepts a new calendar"
          icon="edit-calendar"
          standIn={calendarSync}
          property="acceptsNewCalendars"
          values={[true, false]}
        />
        <StandInRow
          title="Calendar writes fail"
          icon="error-outline"
          standIn={calendarSync}
          property="isFailing"
          values={[false, true]}
        />
        <StandInRow
          title="Notification permission"
          icon="notifications"
          standIn={notifier}
          property="permissionState"
          values={PERMISSION_STATES}
        />
      </CardList>
    </Section>
  );
}
