import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { showSaveError } from "../../../components/feedback/showSaveError";
import { LabeledInput } from "../../../components/fields/LabeledInput";
import { CardList } from "../../../components/lists/CardList";
import { useServices } from "../../../hooks/useServices";
import { MAX_REPLY_LENGTH, type SharedItem } from "../../../models/sharedItem";
import { useSaveReplyDraftMutation, useSaveReplyMutation } from "../../../store/inboxApi";
import { describeSaveError } from "../../../translations/describeError";

interface ReplyFormProps {
  item: SharedItem;
  initialText: string;
  autoFocus: boolean;
  /** Called after the reply is saved or its edit is cancelled. */
  onClose: () => void;
}

/** Stores what is typed as a draft on this device, so leaving the screen loses nothing. */
export function ReplyForm({ item, initialText, autoFocus, onClose }: ReplyFormProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const [saveReply, { isLoading, error: saveError, reset }] = useSaveReplyMutation();
  const [saveReplyDraft] = useSaveReplyDraftMutation();
  const [text, setText] = useState(initialText);
  const reply = text.trim();
  const isTooLong = reply.length > MAX_REPLY_LENGTH;
  const saveErrorMessage = saveError && describeSaveError(saveError);

  function saveDraft(draft: string) {
    saveReplyDraft({ itemId: item.id, text: draft }).unwrap().catch(showSaveError);
  }

  function changeText(nextText: string) {
    if (saveError) reset();
    setText(nextText);
    saveDraft(nextText);
  }

  async function sendReply() {
    const { error } = await saveReply({ itemId: item.id, text: reply });
    if (error) return;
    Keyboard.dismiss();
    device.playHaptic("success");
    onClose();
  }

  function cancelEdit() {
    saveDraft("");
    onClose();
  }

  return (
    <>
      <CardList>
        <LabeledInput
          multiline
          autoFocus={autoFocus}
          label={t("inbox.reply.label")}
          placeholder={t("inbox.reply.placeholder")}
          value={text}
          onChangeText={changeText}
          error={isTooLong ? t("inbox.reply.tooLong", { max: MAX_REPLY_LENGTH }) : saveErrorMessage}
        />
      </CardList>
      <Button
        icon="send"
        label={t("inbox.reply.send")}
        isDisabled={reply === "" || isTooLong}
        isLoading={isLoading}
        onPress={sendReply}
      />
      {item.reply !== "" && (
        <Button variant="text" label={t("common.cancel")} onPress={cancelEdit} />
      )}
    </>
  );
}
