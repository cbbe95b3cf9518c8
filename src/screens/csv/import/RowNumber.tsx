import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/text/AppText";
import { type Tone, TONES } from "../../../theme/tones";

export function RowNumber({ rowNumber, tone }: { rowNumber: number; tone: Tone }) {
  const { t } = useTranslation();
  const { foreground, mutedClassName } = TONES[tone];
  return (
    <View accessible className={clsx("min-w-11 items-center rounded-[9px] p-1", mutedClassName)}>
      <AppText variant="tiny" color={foreground} maxFontSizeMultiplier={1.3}>
        {t("csv.row")}
      </AppText>
      <AppText isTabular variant="rowTitle" color={foreground} maxFontSizeMultiplier={1.3}>
        {rowNumber}
      </AppText>
    </View>
  );
}
