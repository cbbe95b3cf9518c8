import { View } from "react-native";

import { AppText } from "../text/AppText";
import { Card } from "./Card";

export function StatTiles({ stats }: { stats: readonly { label: string; value: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value }) => (
        <Card key={label} className="min-w-[30%] grow">
          <View accessible className="-my-0.5">
            <AppText variant="figure">{value}</AppText>
            <AppText variant="caption">{label}</AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}
