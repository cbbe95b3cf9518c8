import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "../components/icons/IconTile";
import { AppText } from "../components/text/AppText";
import { useWindowLayout } from "../hooks/useWindowLayout";
import { findListPane } from "./listPanes";

/** Shows a route's screen, or the empty detail pane where `WindowLayout` shows that screen. */
export function RouteContent({ name, children }: { name: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { isWide, isSplit } = useWindowLayout();
  const pane = findListPane(name);

  if (!pane || !isWide) return children;
  if (!isSplit) return null;
  return (
    <View className="flex-1 items-center justify-center gap-4 bg-background px-8">
      <IconTile icon={pane.icon} tone="neutral" size="large" />
      <AppText color="textMuted" className="text-center">
        {t(pane.hintKey)}
      </AppText>
    </View>
  );
}
