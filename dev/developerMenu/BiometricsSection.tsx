import { CardList } from "../../src/components/lists/CardList";
import { Section } from "../../src/components/lists/Section";
import type { FakeBiometrics } from "../standIns/FakeBiometrics";
import { StandInRow } from "./StandInRow";

export function BiometricsSection({ biometrics }: { biometrics: FakeBiometrics }) {
  return (
    <Section title="Biometrics">
      <CardList>
        <StandInRow
          title="Enrolled"
          icon="fingerprint"
          standIn={biometrics}
          property="enrolledType"
          values={["face", "fingerprint", null]}
        />
        <StandInRow
          title="Device lock"
          icon="lock"
          standIn={biometrics}
          property="isDeviceLockSet"
          values={[true, false]}
        />
        <StandInRow
          title="Prompt result"
          icon="verified-user"
          standIn={biometrics}
          property="result"
          values={["success", "cancelled", "failed", "unavailable"]}
        />
      </CardList>
    </Section>
  );
}
