import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Logo } from "../../components/icons/Logo";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { ListRow } from "../../components/lists/ListRow";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { AppText } from "../../components/text/AppText";
import { useOpenUrl } from "../../hooks/useOpenUrl";
import { useServices } from "../../hooks/useServices";
import licenses from "./generated/licenses.json";

export function AboutScreen() {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  const openUrl = useOpenUrl();
  return (
    <DetailScreen isScrollable={false} title={t("settings.about")}>
      <SectionedCardList
        header={
          <View className="items-center gap-1 py-4">
            <Logo />
            <AppText role="heading" variant="title" className="pt-2">
              {t("common.appName")}
            </AppText>
            <AppText color="textMuted" className="text-center">
              {t("settings.tagline")}
            </AppText>
            <AppText variant="caption">
              {t("settings.version", { version: appInfo.version })}
            </AppText>
          </View>
        }
        sections={[{ key: "licenses", title: t("settings.licenses"), items: licenses }]}
        getItemKey={({ name }) => name}
        renderItem={({ name, licenseType }) => (
          <ListRow
            hasChevron
            role="link"
            title={name}
            subtitle={licenseType}
            onPress={() => openUrl(`https://www.npmjs.com/package/${name}`)}
          />
        )}
      />
    </DetailScreen>
  );
}
