import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/showToast";
import { CodeInput } from "../../../components/inputs/CodeInput";
import { useLanguage } from "../../../hooks/useLanguage";
import { useSyncServices } from "../../../hooks/useSync";
import {
  CODE_DIGIT_COUNTS,
  type CodeKind,
  type PendingSession,
} from "../../../services/account/SignIn";
import { hasErrorStatus } from "../../../services/api/ApiError";
import { useRequest } from "../useRequest";
import { SignInPage } from "./SignInPage";

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  codeKind: CodeKind;
  onCodeSent: (email: string, codeKind: CodeKind) => void;
  onVerified: (session: PendingSession) => Promise<void>;
  onChangeEmail: () => void;
  onCancel: () => void;
}

export function CodeStep({
  email,
  codeKind,
  onCodeSent,
  onVerified,
  onChangeEmail,
  onCancel,
}: CodeStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { signIn } = useSyncServices();
  const [code, setCode] = useState("");
  // A code works once, so a retry after a later failure continues with its session.
  const [session, setSession] = useState<PendingSession | null>(null);
  const [secondsUntilResend, setSecondsUntilResend] = useState(RESEND_DELAY_SECONDS);
  const { runRequest, isRunning, error } = useRequest();
  const digitCount = CODE_DIGIT_COUNTS[codeKind];

  useEffect(() => {
    if (secondsUntilResend === 0) return;
    const timer = setTimeout(() => setSecondsUntilResend(secondsUntilResend - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsUntilResend]);

  async function verifyCode(enteredCode: string) {
    try {
      const verifiedSession = session ?? (await signIn.verifyCode(email, enteredCode));
      setSession(verifiedSession);
      await onVerified(verifiedSession);
    } catch (cause) {
      if (hasErrorStatus(cause, 400)) setCode("");
      throw cause;
    }
  }

  async function resendCode() {
    const sentKind = await signIn.requestCode(email, language);
    onCodeSent(email, sentKind);
    setCode("");
    setSession(null);
    setSecondsUntilResend(RESEND_DELAY_SECONDS);
    // The server may have sent the long code earlier.
    if (sentKind === "short") showToast(t("account.codeResent"));
  }

  return (
    <SignInPage
      icon="mark-email-unread"
      title={t("account.codeTitle")}
      message={t(codeKind === "long" ? "account.longCodeMessage" : "account.codeMessage", {
        email,
      })}
      onCancel={onCancel}
    >
      <CodeInput
        label={t("account.codeLabel")}
        digitCount={digitCount}
        value={code}
        onChangeText={setCode}
        onComplete={(enteredCode) => runRequest(() => verifyCode(enteredCode))}
        error={error}
      />
      <Button
        label={t("common.continue")}
        isDisabled={code.length < digitCount}
        isLoading={isRunning}
        onPress={() => runRequest(() => verifyCode(code))}
      />
      <Button
        variant="text"
        label={
          secondsUntilResend > 0
            ? t("account.resendIn", { seconds: secondsUntilResend })
            : t("account.resend")
        }
        isDisabled={secondsUntilResend > 0}
        onPress={() => runRequest(resendCode)}
      />
      <Button
        variant="text"
        className="-mt-3"
        label={t("account.changeEmail")}
        onPress={onChangeEmail}
      />
    </SignInPage>
  );
}
