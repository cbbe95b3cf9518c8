import { useTranslation } from "react-i18next";

import { showSaveError } from "../../components/feedback/showSaveError";
import { CardList } from "../../components/lists/CardList";
import { SelectRow } from "../../components/lists/SelectRow";
import { useLanguage } from "../../hooks/useLanguage";
import { THEME_PREFERENCES } from "../../models/deviceSettings";
import { NAME_ORDERS } from "../../models/teacherSettings";
import {
  useDeviceSettings,
  useTeacherSettings,
  useUpdateDeviceSettingsMutation,
  useUpdateTeacherSettingsMutation,
} from "../../store/settingsApi";
import { LANGUAGE_OPTIONS } from "../../translations/languages";

export function DisplaySettings() {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const deviceSettings = useDeviceSettings();
  const teacherSettings = useTeacherSettings();
  const [updateDeviceSettings] = useUpdateDeviceSettingsMutation();
  const [updateTeacherSettings] = useUpdateTeacherSettingsMutation();

  return (
    <CardList>
      <SelectRow
        icon="translate"
        tone="tutoring"
        title={t("settings.language")}
        options={LANGUAGE_OPTIONS}
        value={currentLanguage}
        onChange={(language) => updateDeviceSettings({ language }).unwrap().catch(showSaveError)}
      />
      <SelectRow
        icon="contrast"
        tone="class"
        title={t("settings.theme")}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={deviceSettings.theme}
        onChange={(theme) => updateDeviceSettings({ theme }).unwrap().catch(showSaveError)}
      />
      <SelectRow
        icon="sort-by-alpha"
        tone="recital"
        title={t("settings.nameOrder")}
        options={NAME_ORDERS.map((value) => ({ value, label: t(`settings.nameOrders.${value}`) }))}
        value={teacherSettings.nameOrder}
        onChange={(nameOrder) => updateTeacherSettings({ nameOrder }).unwrap().catch(showSaveError)}
      />
    </CardList>
  );
}
