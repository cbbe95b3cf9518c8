import { useCallback } from "react";

import { Icon, type IconName } from "../components/icons/Icon";
import { CardList } from "../components/lists/CardList";
import { ListRow } from "../components/lists/ListRow";
import { DialogContext } from "../provider/dialogContext";
import { useRequiredContext } from "./useRequiredContext";

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

export function useActionSheet(): (options: { title: string; actions: SheetAction[] }) => void {
  const showDialog = useRequiredContext(DialogContext, "DialogProvider");
  return useCallback(
    ({ title, actions }) =>
      showDialog({
        title,
        renderContent: (close) => (
          <CardList>
            {actions.map(({ label, icon, onPress, description, isDestructive }) => (
              <ListRow
                key={label}
                title={label}
                subtitle={description}
                titleColor={isDestructive ? "danger" : "text"}
                leading={<Icon name={icon} color={isDestructive ? "danger" : "textMuted"} />}
                onPress={() => {
                  close();
                  onPress();
                }}
              />
            ))}
          </CardList>
        ),
      }),
    [showDialog],
  );
}
