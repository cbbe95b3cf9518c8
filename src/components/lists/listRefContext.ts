import type { FlashListRef } from "@shopify/flash-list";
import { createContext, type RefObject } from "react";

export const ListRefContext = createContext<RefObject<Pick<
  FlashListRef<unknown>,
  "getLayout"
> | null> | null>(null);
