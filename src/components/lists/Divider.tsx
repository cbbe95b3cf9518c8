import { View } from "react-native";

export function Divider() {
  return <View className="ml-3.5 h-px bg-border" />;
}
