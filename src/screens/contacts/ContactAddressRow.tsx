import { useTranslation } from "react-i18next";

import { ListRow } from "../../components/lists/ListRow";
import { ContactButtons } from "./ContactButtons";

interface ContactAddressRowProps {
  name: string;
  kind: "phone" | "email";
  address: string;
}

export function ContactAddressRow({ name, kind, address }: ContactAddressRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={address}
      subtitle={t(`common.${kind}`)}
      actions={<ContactButtons name={name} {...{ [kind]: address }} />}
    />
  );
}
