import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { InboxItemDetail } from "./InboxItemDetail";

export function InboxItemScreen({ route }: ScreenProps<"InboxItem">) {
  return <InboxItemDetail itemId={route.params.itemId} />;
}
