import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/buttons/IconButton";
import { useOpenUrl } from "../../hooks/useOpenUrl";
import { buildEmailUrl, buildPhoneUrl } from "../../models/contactUrls";

interface ContactButtonsProps {
  name: string;
  phone?: string;
  email?: string;
}

/** One-tap call and email, each shown only if there is an address for it. */
export function ContactButtons({ name, phone = "", email = "" }: ContactButtonsProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const phoneUrl = buildPhoneUrl(phone);
  const emailUrl = buildEmailUrl(email);
  return (
    <>
      {phoneUrl && (
        <IconButton
          icon="call"
          variant="tonal"
          label={t("contacts.call", { name })}
          onPress={() => openUrl(phoneUrl)}
        />
      )}
      {emailUrl && (
        <IconButton
          icon="email"
          variant="tonal"
          label={t("contacts.email", { name })}
          onPress={() => openUrl(emailUrl)}
        />
      )}
    </>
  );
}
