import { useState } from "react";

import { showToast } from "../../src/components/feedback/showToast";
import { CardList } from "../../src/components/lists/CardList";
import { ListRow } from "../../src/components/lists/ListRow";
import { Section } from "../../src/components/lists/Section";
import { SelectRow } from "../../src/components/lists/SelectRow";
import { useServices } from "../../src/hooks/useServices";
import { useSyncServices } from "../../src/hooks/useSync";
import { formatShareCode } from "../../src/models/shareCode";
import { SHARED_ITEM_KINDS, type SharedItemKind } from "../../src/models/sharedItem";
import { getFullName } from "../../src/models/studentName";
import { useGetShareCodeHoldersQuery } from "../../src/store/inboxApi";
import { type CompanionClient, createCompanionClient } from "../createCompanionClient";

const SAMPLE_ITEMS = {
  study: { title: "Send a study session", payload: { minutes: 45, pieceTitle: "Partita No. 3" } },
  question: { title: "Send a question", payload: { text: "Should I play the repeat?" } },
  rehearsal: {
    title: "Send a rehearsal",
    payload: { minutes: 30, pieceTitle: "Violin Concerto No. 1", text: "First movement." },
  },
};

const showFailure = (error: unknown) => showToast(String(error));

/** Calls the server as a companion app does. Revoked codes are listed too, to see the refusal. */
export function CompanionSection() {
  const { apiUrl } = useServices();
  const { engine } = useSyncServices();
  const { data: holders = [] } = useGetShareCodeHoldersQuery();
  const [selectedCode, setSelectedCode] = useState<string>();
  const [question, setQuestion] = useState<{ companion: CompanionClient; id: string }>();

  const options = holders.flatMap(({ student, codes }) =>
    codes.map(({ code, status }) => ({
      value: code,
      label: `${student ? getFullName(student) : "Deleted student"} (${status})`,
      description: formatShareCode(code),
    })),
  );
  const shareCode = selectedCode ?? options[0]?.value;

  async function sendItem(code: string, kind: SharedItemKind) {
    const companion = createCompanionClient(apiUrl, code);
    const id = await companion.postItem(kind, SAMPLE_ITEMS[kind].payload);
    if (kind === "question") setQuestion({ companion, id });
    await engine.sync();
    showToast("Sent. It is in the Inbox.");
  }

  return (
    <Section title="Companion app">
      {shareCode ? (
        <CardList>
          <SelectRow
            icon="qr-code-2"
            tone="recital"
            title="Code"
            options={options}
            value={shareCode}
            onChange={setSelectedCode}
          />
          {SHARED_ITEM_KINDS.map((kind) => (
            <ListRow
              key={kind}
              title={SAMPLE_ITEMS[kind].title}
              onPress={() => sendItem(shareCode, kind).catch(showFailure)}
            />
          ))}
          {question && (
            <ListRow
              title="Read the reply to the last question"
              onPress={() =>
                question.companion
                  .getReply(question.id)
                  .then((reply) => showToast(reply ?? "No reply yet."), showFailure)
              }
            />
          )}
        </CardList>
      ) : (
        <CardList>
          <ListRow title="No sharing code" subtitle="Create one in Settings, Sharing codes." />
        </CardList>
      )}
    </Section>
  );
}
