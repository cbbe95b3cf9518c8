import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../../components/icons/Icon";

interface CompletionCheckProps {
  isCompleted: boolean;
  /** Tells screen readers which activity the button completes. */
  activityName: string;
  onComplete: () => void;
}

/** Once completed it is no longer a button, so the second tap of a double tap does nothing. */
export function CompletionCheck({ isCompleted, activityName, onComplete }: CompletionCheckProps) {
  const { t } = useTranslation();
  if (isCompleted) {
    return (
      <View
        accessible
        role="img"
        aria-label={t("common.activityStatus.completed")}
        className="h-11 w-11 items-center justify-center rounded-full bg-success"
      >
        <Icon name="check" color="surface" />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t("activities.completeNamed", { name: activityName })}
      onPress={() => onComplete()}
      className="h-11 w-11 items-center justify-center rounded-full border-2 border-border active:bg-success-muted"
    >
      <Icon name="check" />
    </Pressable>
  );
}
