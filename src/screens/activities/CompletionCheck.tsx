import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { TransitionView } from "../../components/motion/TransitionView";

interface CompletionCheckProps {
  isCompleted: boolean;
  /** Tells screen readers which activity the button completes. */
  activityName: string;
  onComplete: () => void;
}

/** Once completed it is no longer a button, so the second tap of a double tap does nothing. */
export function CompletionCheck({ isCompleted, activityName, onComplete }: CompletionCheckProps) {
  const { t } = useTranslation();
  // A recycled row keeps this state, so it is reset when `activityName` changes.
  const [pressedName, setPressedName] = useState<string | null>(null);
  if (pressedName !== null && pressedName !== activityName) setPressedName(null);

  if (isCompleted) {
    return (
      <TransitionView effect={pressedName === null ? null : "grow"}>
        <View
          accessible
          role="img"
          aria-label={t("common.activityStatus.completed")}
          className="h-11 w-11 items-center justify-center rounded-full bg-success"
        >
          <Icon name="check" color="surface" />
        </View>
      </TransitionView>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t("activities.completeNamed", { name: activityName })}
      onPress={() => {
        setPressedName(activityName);
        onComplete();
      }}
      className="h-11 w-11 items-center justify-center rounded-full border-2 border-border active:bg-success-muted"
    >
      <Icon name="check" />
    </Pressable>
  );
}
