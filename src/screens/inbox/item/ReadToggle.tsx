import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { TextButton } from "../../../components/buttons/TextButton";
import { showSaveError } from "../../../components/feedback/showSaveError";
import type { SharedItem } from "../../../models/sharedItem";
import { useSetItemsReadMutation } from "../../../store/inboxApi";

/** A session is read once it is opened. A question stays unread, and on Home, until it is handled. */
export function ReadToggle({ item }: { item: SharedItem }) {
  const { t } = useTranslation();
  const [setItemsRead] = useSetItemsReadMutation();
  const [isReadOnOpen] = useState(!item.read && item.kind !== "question");
  const itemId = item.id;

  useEffect(() => {
    if (!isReadOnOpen) return;
    setItemsRead({ itemIds: [itemId], read: true })
      .unwrap()
      .catch(showSaveError);
  }, [isReadOnOpen, itemId, setItemsRead]);

  return (
    <TextButton
      label={item.read ? t("inbox.markUnread") : t("inbox.markRead")}
      onPress={() =>
        setItemsRead({ itemIds: [itemId], read: !item.read })
          .unwrap()
          .catch(showSaveError)
      }
    />
  );
}
