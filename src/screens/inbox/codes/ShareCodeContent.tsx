import { partition } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/feedback/Banner";
import { StudentAvatar } from "../../../components/icons/StudentAvatar";
import { DetailHeading } from "../../../components/layout/DetailHeading";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import type { ShareCodeHolder } from "../../../database/inbox/shareCodes";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useIsSignedIn } from "../../../hooks/useSync";
import { isRevokedStatus } from "../../../models/shareCode";
import { getFullName } from "../../../models/studentName";
import { SignInBanner } from "../SignInBanner";
import { CreateShareCodeCard } from "./CreateShareCodeCard";
import { PendingCodeCard } from "./PendingCodeCard";
import { RevokedCodesSection } from "./RevokedCodesSection";
import { ShareCodeCard } from "./ShareCodeCard";
import { useShareCodeActions } from "./useShareCodeActions";

export function ShareCodeContent({ holder }: { holder: ShareCodeHolder }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const { personId, student, isInActiveCourse, codes } = holder;
  const { replaceCode, revokeCode } = useShareCodeActions(personId);
  const [revokedCodes, currentCodes] = partition(codes, ({ status }) => isRevokedStatus(status));
  // Two devices can each have made one.
  const activeCodes = currentCodes.filter(({ status }) => status === "active");
  const hasCurrentCode = currentCodes.length > 0;
  const isEnrolled = isInActiveCourse && student?.withdrawnAt === null;

  return (
    <>
      <DetailHeading
        title={student ? getFullName(student) : t("inbox.codes.deletedStudent")}
        subtitle={activeCodes.length > 0 ? t("inbox.codes.instructions") : undefined}
        leading={student && <StudentAvatar student={student} size="large" />}
      />
      {hasCurrentCode && !isSignedIn && <SignInBanner message={t("inbox.signedOut")} />}
      {hasCurrentCode && !isInActiveCourse && <Banner message={t("inbox.codes.otherCourseHint")} />}
      {currentCodes.some(({ status }) => status === "taken") && (
        <Banner tone="danger" message={t("inbox.codes.takenHint")} />
      )}
      {isSignedIn && currentCodes.some(({ status }) => status === "registering") && (
        <PendingCodeCard />
      )}
      {activeCodes.map(({ id, code }) => (
        <ShareCodeCard key={id} code={code} />
      ))}
      {hasCurrentCode && (
        <CardList>
          {isEnrolled && isSignedIn && isOnline && (
            <ActionRow icon="autorenew" label={t("inbox.codes.replace")} onPress={replaceCode} />
          )}
          <ActionRow
            isDestructive
            icon="block"
            label={t("inbox.codes.revoke")}
            onPress={revokeCode}
          />
        </CardList>
      )}
      {!hasCurrentCode && student && isEnrolled && <CreateShareCodeCard student={student} />}
      {revokedCodes.length > 0 && <RevokedCodesSection codes={revokedCodes} />}
    </>
  );
}
