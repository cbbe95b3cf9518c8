import { FakeCalendarSync } from "../../test/fakes/FakeCalendarSync";
import { FakeBiometrics } from "./FakeBiometrics";
import { FakeNotifier } from "./FakeNotifier";
import { FakeScoreReaders } from "./FakeScoreReaders";

/** Initial property values by stand-in, such as `{ biometrics: { enrolledType: null } }`. */
export type StandInState = { [Name in keyof StandIns]?: Partial<StandIns[Name]> };
export type StandIns = ReturnType<typeof createStandIns>;

/** What only a phone has. Each key names the member of `Services` that it replaces. */
export function createStandIns() {
  return {
    biometrics: new FakeBiometrics(),
    calendarSync: new FakeCalendarSync(),
    notifier: new FakeNotifier(),
    scoreReaders: new FakeScoreReaders(),
  };
}

export function applyStandInState(standIns: StandIns, state: StandInState): void {
  for (const [name, properties] of Object.entries(state)) {
    Object.assign(standIns[name as keyof StandIns], properties);
  }
}
