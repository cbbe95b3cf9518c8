import { CardList } from "../../src/components/lists/CardList";
import { Section } from "../../src/components/lists/Section";
import type { FakeScoreReaders } from "../standIns/FakeScoreReaders";
import { StandInRow } from "./StandInRow";

export function ScoreReaderSection({ scoreReaders }: { scoreReaders: FakeScoreReaders }) {
  return (
    <Section title="Score reader (tablet width)">
      <CardList>
        <StandInRow
          title="Installed"
          icon="library-music"
          standIn={scoreReaders}
          property="isReaderInstalled"
          values={[true, false]}
        />
      </CardList>
    </Section>
  );
}
