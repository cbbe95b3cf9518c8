import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextButton } from "../../../components/buttons/TextButton";
import type { IconName } from "../../../components/icons/Icon";
import { IconTile } from "../../../components/icons/IconTile";
import { IntroPage } from "../../../components/layout/IntroPage";

interface SignInPageProps {
  icon: IconName;
  title: string;
  message: string;
  onCancel?: () => void;
  children: ReactNode;
}

export function SignInPage({ icon, title, message, onCancel, children }: SignInPageProps) {
  const { t } = useTranslation();
  return (
    <IntroPage
      leading={onCancel && <TextButton label={t("common.cancel")} onPress={onCancel} />}
      illustration={<IconTile icon={icon} tone="action" size="large" />}
      title={title}
      titleVariant="figure"
      message={message}
    >
      {children}
    </IntroPage>
  );
}
