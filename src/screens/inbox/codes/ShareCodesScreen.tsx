import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AddButton } from "../../../components/buttons/AddButton";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { SectionedCardList } from "../../../components/lists/SectionedCardList";
import { EmptyState } from "../../../components/states/EmptyState";
import { QueryContent } from "../../../components/states/QueryContent";
import type { ShareCodeHolder } from "../../../database/inbox/shareCodes";
import { useLanguage } from "../../../hooks/useLanguage";
import { useIsSignedIn } from "../../../hooks/useSync";
import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { getOverallStatus } from "../../../models/shareCode";
import { createNameComparator } from "../../../models/studentName";
import { useGetShareCodeHoldersQuery } from "../../../store/inboxApi";
import { useTeacherSettings } from "../../../store/settingsApi";
import { SignInBanner } from "../SignInBanner";
import { ShareCodeHolderRow } from "./ShareCodeHolderRow";
import { ShareCodeStudentSheet } from "./ShareCodeStudentSheet";

const SECTION_ORDER = ["taken", "revoking", "registering", "active", "revoked"] as const;
const EMPTY_NAME = { firstName: "", lastName: "" };

export function ShareCodesScreen({ navigation }: ScreenProps<"ShareCodes">) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const compareNames = createNameComparator(useLanguage(), useTeacherSettings().nameOrder);
  const query = useGetShareCodeHoldersQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasCodes = Boolean(query.data?.length);
  const openSheet = () => setIsSheetOpen(true);

  const buildSections = (holders: ShareCodeHolder[]) =>
    SECTION_ORDER.map((status) => ({
      key: status,
      title: t(`inbox.codes.status.${status}`),
      items: holders
        .filter(({ codes }) => getOverallStatus(codes) === status)
        .sort((left, right) =>
          compareNames(left.student ?? EMPTY_NAME, right.student ?? EMPTY_NAME),
        ),
    }));

  return (
    <DetailScreen
      title={t("settings.shareCodes")}
      isScrollable={!hasCodes}
      actions={hasCodes && <AddButton variant="plain" onPress={openSheet} />}
    >
      <QueryContent query={query}>
        {(holders) =>
          hasCodes ? (
            <SectionedCardList
              sections={buildSections(holders)}
              getItemKey={({ personId }) => personId}
              header={isSignedIn ? undefined : <SignInBanner message={t("inbox.signedOut")} />}
              renderItem={(holder) => <ShareCodeHolderRow holder={holder} />}
            />
          ) : (
            <EmptyState
              title={t("inbox.codes.emptyTitle")}
              message={isSignedIn ? t("inbox.emptyMessage") : t("inbox.codes.needsAccount")}
              action={
                isSignedIn
                  ? { label: t("inbox.codes.chooseStudent"), icon: "add", onPress: openSheet }
                  : {
                      label: t("account.signInToSync"),
                      onPress: () => navigation.navigate("SignIn"),
                    }
              }
            />
          )
        }
      </QueryContent>
      {isSheetOpen && (
        <ShareCodeStudentSheet
          onSelect={(personId) => navigation.navigate("ShareCode", { personId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </DetailScreen>
  );
}
