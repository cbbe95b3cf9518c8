import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { Icon } from "../../components/icons/Icon";
import { TransitionView } from "../../components/motion/TransitionView";
import { AppText } from "../../components/text/AppText";
import { joinDetails } from "../../translations/joinDetails";

interface CompleteButtonProps {
  isCompleted: boolean;
  /** Follows "Completed" once the result is known. */
  result?: string;
  onComplete: () => void;
}

/** Turns into a label of the same size, which absorbs the second tap of a double tap. */
export function CompleteButton({ isCompleted, result, onComplete }: CompleteButtonProps) {
  const { t } = useTranslation();
  const [wasInitiallyCompleted] = useState(isCompleted);
  if (!isCompleted) {
    return <Button icon="check" label={t("activities.complete")} onPress={onComplete} />;
  }
  return (
    <View className="min-h-12 flex-row items-center justify-center gap-1.5 rounded-button bg-success-muted px-3 py-2">
      <TransitionView effect={wasInitiallyCompleted ? null : "grow"}>
        <Icon name="check-circle" color="success" />
      </TransitionView>
      <AppText variant="rowTitle" color="success" className="shrink text-center">
        {joinDetails(t("common.activityStatus.completed"), result)}
      </AppText>
    </View>
  );
}
