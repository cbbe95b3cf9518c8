import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Logo } from "../components/icons/Logo";
import { AppText } from "../components/text/AppText";
import { TabItems } from "./TabItems";
import type { TabName } from "./tabs";

interface SidebarProps {
  selectedName: string;
  onSelect: (name: TabName) => void;
}

export function Sidebar({ selectedName, onSelect }: SidebarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      className="border-r border-border bg-surface"
      style={{ paddingTop: insets.top, paddingLeft: insets.left }}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="flex-row items-center gap-3 p-[22px] pb-[18px]">
          <Logo size={32} />
          <AppText variant="name" allowFontScaling={false}>
            {t("common.appName")}
          </AppText>
        </View>
        <View role="tablist" className="min-w-[209px] px-3 pb-3">
          <TabItems selectedName={selectedName} isInSidebar onSelect={onSelect} />
        </View>
      </ScrollView>
    </View>
  );
}
