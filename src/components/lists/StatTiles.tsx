import { useWindowDimensions, View } from "react-native";

import { AppText } from "../text/AppText";
import { Card } from "./Card";

const MAX_THREE_COLUMN_FONT_SCALE = 1.1;

export function StatTiles({ stats }: { stats: readonly { label: string; value: string }[] }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          className={
            fontScale > MAX_THREE_COLUMN_FONT_SCALE
              ? "min-w-[45%] max-w-full grow"
              : "grow basis-[30%]"
          }
        >
          {/* A German label needs the end padding in three columns on a 360-point screen. */}
          <View accessible className="-my-0.5 -mr-2.5">
            <AppText variant="figure">{value}</AppText>
            <AppText variant="caption">{label}</AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}
