import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { Banner } from "../../../components/feedback/Banner";
import { IconTile } from "../../../components/icons/IconTile";
import { Card } from "../../../components/lists/Card";
import { AppText } from "../../../components/text/AppText";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useIsSignedIn } from "../../../hooks/useSync";
import type { Student } from "../../../models/student";
import { SignInBanner } from "../SignInBanner";
import { useShareCodeActions } from "./useShareCodeActions";

interface CreateShareCodeCardProps {
  student: Student;
  onCreated?: () => void;
}

export function CreateShareCodeCard({ student, onCreated }: CreateShareCodeCardProps) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const { createCode, isCreating } = useShareCodeActions(student.personId);

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon="qr-code-2" tone="recital" />
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle">{t("inbox.codes.noActiveCode")}</AppText>
          <AppText variant="subtitle">
            {t("inbox.codes.explanation", { name: student.firstName })}
          </AppText>
        </View>
      </View>
      {!isSignedIn && <SignInBanner message={t("inbox.codes.needsAccount")} />}
      {isSignedIn && !isOnline && (
        <Banner icon="cloud-off" message={t("inbox.codes.needsConnection")} />
      )}
      {isSignedIn && (
        <Button
          icon="add"
          label={t("inbox.codes.create")}
          isDisabled={!isOnline}
          isLoading={isCreating}
          onPress={() => createCode().then(onCreated)}
        />
      )}
    </Card>
  );
}
