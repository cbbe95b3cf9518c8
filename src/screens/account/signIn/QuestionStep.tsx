import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import type { IconName } from "../../../components/icons/Icon";
import { useRequest } from "../useRequest";
import { SignInPage } from "./SignInPage";

interface QuestionStepProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onChangeEmail: () => void;
  onCancel: () => void;
}

/** Asks before going on with an account that the teacher may not have meant. */
export function QuestionStep({
  confirmLabel,
  onConfirm,
  onChangeEmail,
  ...pageProps
}: QuestionStepProps) {
  const { t } = useTranslation();
  const { runRequest, isRunning, error } = useRequest();
  return (
    <SignInPage {...pageProps}>
      <Button label={t("account.changeEmail")} onPress={onChangeEmail} />
      <Button
        variant="tonal"
        label={confirmLabel}
        isLoading={isRunning}
        onPress={() => runRequest(onConfirm)}
      />
      <FieldError message={error} />
    </SignInPage>
  );
}
