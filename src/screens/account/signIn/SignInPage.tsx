import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextButton } from "../../../components/buttons/TextButton";
import type { IconName } from "../../../components/icons/Icon";
import { IconTile } from "../../../components/icons/IconTile";
import { HeaderBar } from "../../../components/layout/HeaderBar";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { AppText } from "../../../components/text/AppText";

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
    <Screen>
      <View className="w-full max-w-form self-center">
        <HeaderBar
          leading={onCancel && <TextButton label={t("common.cancel")} onPress={onCancel} />}
        />
      </View>
      <ScrollContent isNarrow>
        <View className="items-center gap-2 px-2 pb-2">
          <IconTile icon={icon} tone="action" size="large" />
          <AppText role="heading" variant="figure" className="mt-2 text-center">
            {title}
          </AppText>
          <AppText color="textMuted" className="text-center">
            {message}
          </AppText>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}
