import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/buttons/IconButton";
import { showSaveError } from "../../../components/feedback/showSaveError";
import { SelectSheet } from "../../../components/sheets/SelectSheet";
import { PIECE_SORTS } from "../../../models/pieceList";
import { useDeviceSettings, useUpdateDeviceSettingsMutation } from "../../../store/settingsApi";

export function PieceSortButton() {
  const { t } = useTranslation();
  const { pieceSort } = useDeviceSettings();
  const [updateDeviceSettings] = useUpdateDeviceSettingsMutation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("common.sortBy");
  return (
    <>
      <IconButton icon="sort" variant="surface" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectSheet
          title={label}
          options={PIECE_SORTS.map((value) => ({ value, label: t(`repertoire.fields.${value}`) }))}
          value={pieceSort}
          onSelect={(sort) =>
            updateDeviceSettings({ pieceSort: sort }).unwrap().catch(showSaveError)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
