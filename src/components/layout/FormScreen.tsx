import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { useConfirmDiscard } from "../../hooks/useConfirmDiscard";
import { describeSaveError } from "../../translations/describeError";
import { TextButton } from "../buttons/TextButton";
import { Banner } from "../feedback/Banner";
import { HeaderBar } from "./HeaderBar";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

interface FormScreenProps<Values extends FieldValues, Output, Result> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Reject to show the failure and keep the contents; resolve to `false` to stay silently. */
  onSubmit: (values: Output) => Promise<Result | false>;
  /** Defaults to going back. */
  onSaved?: (result: Result) => void;
  saveLabel?: string;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  form,
  onSubmit,
  onSaved,
  saveLabel,
  children,
}: FormScreenProps<Values, Output, Result>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting, errors, submitCount } = useFormState({ control: form.control });
  const [saveError, setSaveError] = useState<string | null>(null);
  // A ref, because a second tap and the navigation after a save both precede the next render.
  const isSaving = useRef(false);

  async function confirmLeaving(action: NavigationAction) {
    if (isSaving.current || (await confirmDiscard())) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => void confirmLeaving(data.action));

  async function saveValues(values: Output) {
    // A saved form stays on screen, unfocused, while it slides away.
    if (isSaving.current || !navigation.isFocused()) return;
    isSaving.current = true;
    setSaveError(null);
    Keyboard.dismiss();
    try {
      const result = await onSubmit(values);
      if (result === false || !navigation.isFocused()) return;
      form.reset(form.getValues(), { keepValues: true });
      if (onSaved) onSaved(result);
      else navigation.goBack();
    } catch (error) {
      setSaveError(describeSaveError(error));
    } finally {
      isSaving.current = false;
    }
  }

  const hasInvalidFields = submitCount > 0 && Object.keys(errors).length > 0;
  const bannerMessage = hasInvalidFields ? t("common.checkFields") : saveError;

  return (
    <Screen>
      <View className="w-full max-w-form self-center">
        <HeaderBar
          title={title}
          leading={<TextButton label={t("common.cancel")} onPress={navigation.goBack} />}
          trailing={
            <TextButton
              label={saveLabel ?? t("common.save")}
              isDisabled={isSubmitting}
              onPress={() => form.handleSubmit(saveValues)()}
            />
          }
        />
        {bannerMessage && (
          <View className="px-4 pb-2">
            <Banner tone="danger" message={bannerMessage} />
          </View>
        )}
      </View>
      <FormProvider {...form}>
        <ScrollContent isNarrow>{children}</ScrollContent>
      </FormProvider>
    </Screen>
  );
}
