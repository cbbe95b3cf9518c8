import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";

interface AddButtonProps {
  onPress: () => void;
  label?: string;
  /** `plain` in a `HeaderBar`, which has no room for the circle. */
  variant?: "filled" | "plain";
}

export function AddButton({ onPress, label, variant = "filled" }: AddButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="add"
      variant={variant}
      iconSize={24}
      label={label ?? t("common.add")}
      onPress={onPress}
    />
  );
}
