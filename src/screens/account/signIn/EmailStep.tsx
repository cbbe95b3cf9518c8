import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { LabeledInput } from "../../../components/fields/LabeledInput";
import { CardList } from "../../../components/lists/CardList";
import { useLanguage } from "../../../hooks/useLanguage";
import { useLinkedAccount, useSyncServices } from "../../../hooks/useSync";
import { emailSchema } from "../../../models/fields";
import type { CodeKind } from "../../../services/account/SignIn";
import { useRequest } from "../useRequest";
import { SignInPage } from "./SignInPage";

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string, codeKind: CodeKind) => void;
  onCancel: () => void;
}

export function EmailStep({ initialEmail, onCodeSent, onCancel }: EmailStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { signIn } = useSyncServices();
  const isExpired = useLinkedAccount()?.status === "expired";
  const [text, setText] = useState(initialEmail);
  const { runRequest, isRunning, error, setError } = useRequest();

  async function sendCode() {
    const email = emailSchema.safeParse(text).data?.toLowerCase();
    if (!email) return setError(t("account.errors.invalidEmail"));
    onCodeSent(email, await signIn.requestCode(email, language));
  }

  return (
    <SignInPage
      icon="cloud-sync"
      title={isExpired ? t("account.signInAgain") : t("account.signInToSync")}
      message={isExpired ? t("account.expiredMessage") : t("account.emailMessage")}
      onCancel={onCancel}
    >
      <CardList>
        <LabeledInput
          label={t("common.email")}
          value={text}
          onChangeText={setText}
          error={error}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => runRequest(sendCode)}
        />
      </CardList>
      <Button
        label={t("account.sendCode")}
        isLoading={isRunning}
        onPress={() => runRequest(sendCode)}
      />
    </SignInPage>
  );
}
