import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../../components/feedback/Banner";
import { Card } from "../../../components/lists/Card";
import { Section } from "../../../components/lists/Section";
import { QueryContent } from "../../../components/states/QueryContent";
import { AppText } from "../../../components/text/AppText";
import type { InboxEntry } from "../../../database/inbox/sharedItems";
import { useCourse } from "../../../hooks/useCourse";
import { useIsSignedIn } from "../../../hooks/useSync";
import { useGetReplyDraftQuery } from "../../../store/inboxApi";
import { ReplyStatusLabel } from "../ReplyStatusLabel";
import { SignInBanner } from "../SignInBanner";
import { ReplyForm } from "./ReplyForm";

export function ReplySection({ entry: { item, replyStatus } }: { entry: InboxEntry }) {
  const { t } = useTranslation();
  const { archived } = useCourse();
  const isSignedIn = useIsSignedIn();
  const draftQuery = useGetReplyDraftQuery(item.id);
  const [mode, setMode] = useState<"opened" | "editing" | "closed">("opened");
  // A reply that syncs from another device must not close the form while the teacher types.
  const [wasUnanswered] = useState(!replyStatus);
  const draft = mode === "opened" ? draftQuery.data : "";

  const isEditing = mode === "editing" || (mode === "opened" && (wasUnanswered || Boolean(draft)));

  if (!archived && (isEditing || !replyStatus)) {
    return (
      <QueryContent query={draftQuery}>
        {() => (
          <ReplyForm
            item={item}
            initialText={draft || item.reply}
            autoFocus={mode === "editing"}
            onClose={() => setMode("closed")}
          />
        )}
      </QueryContent>
    );
  }
  if (!replyStatus) return null;

  const editAction = { label: t("common.edit"), onPress: () => setMode("editing") };
  return (
    <Section title={t("inbox.reply.label")} action={archived ? undefined : editAction}>
      <Card className="gap-2">
        <AppText selectable variant="input">
          {item.reply}
        </AppText>
        <View aria-live="polite">
          <ReplyStatusLabel status={replyStatus} />
        </View>
      </Card>
      {replyStatus === "pending" && !isSignedIn && (
        <SignInBanner message={t("inbox.reply.signedOut")} />
      )}
      {replyStatus === "rejected" && <Banner message={t("inbox.reply.rejected")} />}
    </Section>
  );
}
