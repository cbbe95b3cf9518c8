import { useEffect, useRef, useState } from "react";

import { useLinkedAccount, useSyncServices } from "../../../hooks/useSync";
import type { CodeKind, PendingSession } from "../../../services/account/SignIn";
import type { RecoveryKey } from "../../../services/crypto/recoveryKey";

type SignInStep =
  | { name: "email"; email: string }
  | { name: "code"; email: string; codeKind: CodeKind }
  | { name: "noNotebook"; session: PendingSession }
  | { name: "otherAccount"; session: PendingSession; otherEmail: string }
  | { name: "saveKey"; session: PendingSession; key: RecoveryKey }
  | { name: "enterKey"; session: PendingSession; hasOtherKey: boolean };

/** The order of the sign-in steps. */
export function useSignInSteps(expectsNotebook: boolean, onSignedIn: () => void) {
  const { signIn, recoveryKeys } = useSyncServices();
  const linkedEmail = useLinkedAccount()?.email ?? "";
  const [step, setStep] = useState<SignInStep>({ name: "email", email: linkedEmail });
  const unfinishedSession = useRef<PendingSession | null>(null);

  useEffect(
    () => () => {
      if (unfinishedSession.current) void signIn.cancel(unfinishedSession.current);
    },
    [signIn],
  );

  function showEmailStep(email: string) {
    if (unfinishedSession.current) void signIn.cancel(unfinishedSession.current);
    unfinishedSession.current = null;
    setStep({ name: "email", email });
  }

  async function continueAfterCode(session: PendingSession) {
    unfinishedSession.current = session;
    const otherEmail = signIn.findOtherAccountEmail(session);
    if (expectsNotebook && !session.hasKey) setStep({ name: "noNotebook", session });
    else if (otherEmail !== null) setStep({ name: "otherAccount", session, otherEmail });
    else await continueWithKey(session);
  }

  async function continueWithKey(session: PendingSession) {
    if (!session.hasKey) {
      return setStep({ name: "saveKey", session, key: await recoveryKeys.getOrCreateKey() });
    }
    const savedKey = await recoveryKeys.getSavedKey();
    if (savedKey && (await submitKey(session, savedKey))) return;
    setStep({ name: "enterKey", session, hasOtherKey: savedKey !== null });
  }

  async function submitKey(session: PendingSession, key: RecoveryKey): Promise<boolean> {
    // Leaving the screen meanwhile must not revoke the session that is being stored.
    unfinishedSession.current = null;
    let isSignedIn = false;
    try {
      isSignedIn = await signIn.completeWithKey(session, key);
    } finally {
      if (!isSignedIn) unfinishedSession.current = session;
    }
    if (isSignedIn) onSignedIn();
    return isSignedIn;
  }

  async function registerKey(session: PendingSession, key: RecoveryKey) {
    // Another device may have registered its key since the code was verified.
    if (!(await submitKey(session, key))) await continueWithKey({ ...session, hasKey: true });
  }

  async function requestDeletion(keyStep: SignInStep & { name: "enterKey" }) {
    const deletionScheduledAt = await signIn.requestAccountDeletion(keyStep.session);
    setStep({ ...keyStep, session: { ...keyStep.session, deletionScheduledAt } });
  }

  return {
    step,
    showEmailStep,
    showCodeStep: (email: string, codeKind: CodeKind) => setStep({ name: "code", email, codeKind }),
    continueAfterCode,
    continueWithKey,
    submitKey,
    registerKey,
    requestDeletion,
  };
}
