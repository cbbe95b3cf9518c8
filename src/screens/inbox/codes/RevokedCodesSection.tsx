import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { Section } from "../../../components/lists/Section";
import type { ShareCodeEntry } from "../../../database/inbox/shareCodes";
import { useFormatter } from "../../../hooks/useFormatter";
import { toDateString } from "../../../models/dates";
import { maskShareCode } from "../../../models/shareCode";
import { ShareCodeBadge } from "./ShareCodeBadge";

export function RevokedCodesSection({ codes }: { codes: ShareCodeEntry[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isPending = codes.some(({ status }) => status === "revoking");
  return (
    <Section
      title={t("inbox.codes.earlierCodes")}
      footnote={isPending ? t("inbox.codes.revokingHint") : undefined}
    >
      <CardList>
        {codes.map(({ id, code, createdAt, revokedAt, status }) => (
          <ListRow
            key={id}
            title={maskShareCode(code)}
            subtitle={formatDate(toDateString(new Date(revokedAt ?? createdAt)))}
            trailing={<ShareCodeBadge status={status} />}
          />
        ))}
      </CardList>
    </Section>
  );
}
