import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BackButton } from "../buttons/BackButton";
import { TextButton } from "../buttons/TextButton";
import { ArchiveBanner } from "../feedback/ArchiveBanner";
import { OfflineBanner } from "../feedback/OfflineBanner";
import { BottomBar } from "./BottomBar";
import { HeaderBar } from "./HeaderBar";
import { IsDetailPaneContext, ListPaneContext } from "./paneContexts";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

interface DetailScreenProps {
  /** Omit when the content starts with a DetailHeading. */
  title?: string;
  onEdit?: () => void;
  /** Further header buttons, before Edit. */
  actions?: ReactNode;
  /** Controls that stay above the scrolling content. */
  toolbar?: ReactNode;
  /** Controls that stay under the scrolling content. */
  footer?: ReactNode;
  /** False when the content scrolls and pads itself, as SectionedCardList does. */
  isScrollable?: boolean;
  /** Limits scrolling content to the form width on wide windows. */
  isNarrow?: boolean;
  children: ReactNode;
}

export function DetailScreen({
  title,
  onEdit,
  actions,
  toolbar,
  footer,
  isScrollable = true,
  isNarrow,
  children,
}: DetailScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listPane = useContext(ListPaneContext);
  const isDetailPane = useContext(IsDetailPaneContext);
  const goBack = listPane?.closeList ?? navigation.goBack;
  return (
    <Screen>
      {!isDetailPane && <OfflineBanner />}
      <ArchiveBanner />
      <HeaderBar
        title={title}
        leading={!isDetailPane && <BackButton onPress={goBack} />}
        trailing={
          <>
            {actions}
            {onEdit && <TextButton label={t("common.edit")} onPress={onEdit} />}
          </>
        }
      />
      {toolbar && <View className="gap-2.5 px-4 pb-2">{toolbar}</View>}
      {isScrollable ? (
        <ScrollContent isNarrow={isNarrow}>{children}</ScrollContent>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <BottomBar className="w-full max-w-form gap-2 self-center px-4 py-3">{footer}</BottomBar>
      )}
    </Screen>
  );
}
