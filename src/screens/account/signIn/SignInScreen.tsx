import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { SaveRecoveryKeyForm } from "../recoveryKey/SaveRecoveryKeyForm";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { EnterKeyStep } from "./EnterKeyStep";
import { QuestionStep } from "./QuestionStep";
import { SignInPage } from "./SignInPage";
import { useSignInSteps } from "./useSignInSteps";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  // Sign-in can complete after the screen was left.
  const close = () => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const { step, ...steps } = useSignInSteps(Boolean(route.params?.expectsNotebook), close);

  switch (step.name) {
    case "email":
      return (
        <EmailStep initialEmail={step.email} onCodeSent={steps.showCodeStep} onCancel={close} />
      );
    case "code":
      return (
        <CodeStep
          email={step.email}
          codeKind={step.codeKind}
          onCodeSent={steps.showCodeStep}
          onVerified={steps.continueAfterCode}
          onChangeEmail={() => steps.showEmailStep(step.email)}
          onCancel={close}
        />
      );
    case "noNotebook":
      return (
        <QuestionStep
          icon="search-off"
          title={t("account.noNotebook.title")}
          message={t("account.noNotebook.message", { email: step.session.email })}
          confirmLabel={t("account.noNotebook.confirm")}
          onConfirm={() => steps.continueWithKey(step.session)}
          onChangeEmail={() => steps.showEmailStep(step.session.email)}
          onCancel={close}
        />
      );
    case "otherAccount":
      return (
        <QuestionStep
          icon="switch-account"
          title={t("account.otherAccount.title")}
          message={t(
            step.otherEmail === step.session.email
              ? "account.otherAccount.recreatedMessage"
              : "account.otherAccount.message",
            { email: step.session.email, otherEmail: step.otherEmail },
          )}
          confirmLabel={t("account.otherAccount.confirm")}
          onConfirm={() => steps.continueWithKey(step.session)}
          onChangeEmail={() => steps.showEmailStep(step.otherEmail)}
          onCancel={close}
        />
      );
    case "saveKey":
      return (
        <SignInPage
          icon="key"
          title={t("account.key.saveTitle")}
          message={t("account.key.saveMessage")}
          onCancel={close}
        >
          <SaveRecoveryKeyForm
            recoveryKey={step.key}
            onConfirm={() => steps.registerKey(step.session, step.key)}
          />
        </SignInPage>
      );
    case "enterKey":
      return (
        <EnterKeyStep
          email={step.session.email}
          deletionScheduledAt={step.session.deletionScheduledAt}
          hasOtherKey={step.hasOtherKey}
          onSubmit={(key) => steps.submitKey(step.session, key)}
          onRequestDeletion={() => steps.requestDeletion(step)}
          onCancel={close}
        />
      );
  }
}
