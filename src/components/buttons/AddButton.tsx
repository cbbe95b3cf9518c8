import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";

export function AddButton({ onPress, label }: { onPress: () => void; label?: string }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="add"
      variant="filled"
      iconSize={24}
      label={label ?? t("common.add")}
      onPress={onPress}
    />
  );
}
