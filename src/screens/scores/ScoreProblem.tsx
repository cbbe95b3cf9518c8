import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "../../components/buttons/Button";
import type { IconName } from "../../components/icons/Icon";
import { EmptyState } from "../../components/states/EmptyState";
import { useCourse } from "../../hooks/useCourse";
import { useOpenUrl } from "../../hooks/useOpenUrl";
import { useServices } from "../../hooks/useServices";
import { useSyncServices } from "../../hooks/useSync";
import type { ScoreDownloadResult } from "./useScoreDownload";

type Problem = Exclude<ScoreDownloadResult, "ready"> | "damaged" | "password";

const PROBLEMS: Record<Problem, { icon: IconName; canRetry?: true; canReplace?: true }> = {
  offline: { icon: "cloud-off", canRetry: true },
  signedOut: { icon: "no-accounts" },
  notFound: { icon: "search-off", canRetry: true, canReplace: true },
  failed: { icon: "error-outline", canRetry: true },
  damaged: { icon: "broken-image", canReplace: true },
  password: { icon: "lock-outline", canReplace: true },
  linkFailed: { icon: "link-off", canRetry: true },
  tooLarge: { icon: "sd-card-alert" },
  notPdf: { icon: "language" },
};

interface ScoreProblemProps {
  problem: Problem;
  pieceId: string;
  /** Set when the score is a link. */
  link?: string | null;
  onRetry?: () => void;
}

/** Says why a score is not shown. It retries by itself on reconnecting or signing in. */
export function ScoreProblem({ problem, pieceId, link, onRetry }: ScoreProblemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { archived } = useCourse();
  const { connectivity } = useServices();
  const { account } = useSyncServices();
  const { icon, canRetry, canReplace } = PROBLEMS[problem];

  useEffect(() => {
    if (!onRetry) return;
    if (problem === "signedOut") return account.state.subscribe(onRetry);
    if (problem === "offline") return connectivity.subscribe((isOnline) => isOnline && onRetry());
  }, [problem, account, connectivity, onRetry]);

  const actions: ButtonProps[] = [];
  if (canRetry && onRetry) actions.push({ label: t("common.retry"), onPress: onRetry });
  if (problem === "signedOut") {
    actions.push({ label: t("scores.signIn"), onPress: () => navigation.navigate("SignIn") });
  }
  if (link) {
    actions.push({ label: t("scores.openInBrowser"), onPress: () => void openUrl(link) });
  } else if (canReplace && !archived) {
    const editPiece = () => navigation.navigate("PieceForm", { pieceId });
    actions.push({ label: t("repertoire.editTitle"), onPress: editPiece });
  }

  return (
    <EmptyState
      icon={icon}
      title={t(`scores.problems.${problem}.title`)}
      message={t(`scores.problems.${problem}.message`)}
      action={actions[0]}
      secondaryAction={actions[1]}
    />
  );
}
