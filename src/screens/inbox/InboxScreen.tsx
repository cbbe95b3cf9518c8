import type { ScreenProps } from "../../interfaces/ScreenProps";
import { InboxList } from "./InboxList";

export function InboxScreen({ navigation }: ScreenProps<"Inbox">) {
  return <InboxList onSelect={(itemId) => navigation.navigate("InboxItem", { itemId })} />;
}
