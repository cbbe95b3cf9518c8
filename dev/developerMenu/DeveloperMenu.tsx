import type { StandIns } from "../standIns/createStandIns";
import { BiometricsSection } from "./BiometricsSection";
import { NotebookSection } from "./NotebookSection";
import { ScoreReaderSection } from "./ScoreReaderSection";

export function DeveloperMenu({ standIns }: { standIns: StandIns | null }) {
  return (
    <>
      <NotebookSection />
      {standIns && (
        <>
          <BiometricsSection biometrics={standIns.biometrics} />
          <ScoreReaderSection scoreReaders={standIns.scoreReaders} />
        </>
      )}
    </>
  );
}
