import type { StandIns } from "../standIns/createStandIns";
import { BiometricsSection } from "./BiometricsSection";
import { CompanionSection } from "./CompanionSection";
import { NotebookSection } from "./NotebookSection";
import { PermissionSection } from "./PermissionSection";
import { ScoreReaderSection } from "./ScoreReaderSection";

export function DeveloperMenu({ standIns }: { standIns: StandIns | null }) {
  return (
    <>
      <NotebookSection />
      <CompanionSection />
      {standIns && (
        <>
          <BiometricsSection biometrics={standIns.biometrics} />
          <PermissionSection {...standIns} />
          <ScoreReaderSection scoreReaders={standIns.scoreReaders} />
        </>
      )}
    </>
  );
}
