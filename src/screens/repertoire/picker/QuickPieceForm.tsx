import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { Banner } from "../../../components/feedback/Banner";
import { buildPiece, type Piece } from "../../../models/piece";
import { pieceFormSchema, toPieceFormValues } from "../../../models/pieceForm";
import { useSavePieceMutation } from "../../../store/repertoireApi";
import { describeSaveError } from "../../../translations/describeError";
import { NameFields } from "../form/NameFields";

interface QuickPieceFormProps {
  initialTitle: string;
  onCreated: (pieceId: string) => void;
}

/** Creates a piece from its title and composer alone. */
export function QuickPieceForm({ initialTitle, onCreated }: QuickPieceFormProps) {
  const { t } = useTranslation();
  const [savePiece, { error, isLoading }] = useSavePieceMutation();
  const [defaultValues] = useState(() => toPieceFormValues(buildPiece({ title: initialTitle })));
  const form = useForm({ resolver: zodResolver(pieceFormSchema), defaultValues });

  async function createPiece(edited: Piece) {
    const result = await savePiece({ original: null, edited });
    if (!result.error) onCreated(edited.id);
  }

  return (
    <FormProvider {...form}>
      {error && <Banner tone="danger" message={describeSaveError(error)} />}
      <NameFields autoFocus />
      <Button
        label={t("repertoire.picker.create")}
        isLoading={isLoading}
        onPress={() => form.handleSubmit(createPiece)()}
      />
    </FormProvider>
  );
}
