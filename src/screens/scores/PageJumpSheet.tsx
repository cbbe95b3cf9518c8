import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { LabeledInput } from "../../components/fields/LabeledInput";
import { CardList } from "../../components/lists/CardList";
import { Sheet } from "../../components/sheets/Sheet";

interface PageJumpSheetProps {
  pageCount: number;
  onJump: (pageNumber: number) => void;
  onClose: () => void;
}

export function PageJumpSheet({ pageCount, onJump, onClose }: PageJumpSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [isRefused, setIsRefused] = useState(false);

  function submitPage() {
    const pageNumber = Number(text);
    if (!Number.isInteger(pageNumber) || pageNumber < 1 || pageNumber > pageCount) {
      return setIsRefused(true);
    }
    onClose();
    onJump(pageNumber);
  }

  return (
    <Sheet
      title={t("scores.goToPage")}
      onClose={onClose}
      footer={<Button label={t("scores.go")} onPress={submitPage} />}
    >
      <CardList>
        <LabeledInput
          autoFocus
          label={t("scores.page")}
          placeholder={`1–${pageCount}`}
          inputMode="numeric"
          enterKeyHint="go"
          value={text}
          error={isRefused ? t("scores.invalidPage", { pageCount }) : undefined}
          onChangeText={setText}
          onSubmitEditing={submitPage}
        />
      </CardList>
    </Sheet>
  );
}
