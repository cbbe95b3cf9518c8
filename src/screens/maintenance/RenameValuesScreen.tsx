import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../components/chips/ChipGroup";
import { SearchBox } from "../../components/inputs/SearchBox";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { RENAMEABLE_FIELDS, type RenameableField } from "../../database/renameValue";
import { useCourse } from "../../hooks/useCourse";
import { useGetFieldValuesQuery } from "../../store/maintenanceApi";
import { ValueList } from "./ValueList";

const FIELD_LABEL_KEYS = {
  composer: "maintenance.rename.composer",
  instrument: "common.instrument",
  level: "common.level",
  room: "common.room",
  subject: "common.subject",
} as const;

export function RenameValuesScreen() {
  const { t } = useTranslation();
  const [field, setField] = useState<RenameableField>("composer");
  const [searchText, setSearchText] = useState("");
  const query = useGetFieldValuesQuery({ courseId: useCourse().id, field });

  return (
    <DetailScreen
      title={t("maintenance.rename.title")}
      isScrollable={false}
      toolbar={
        <>
          <ChipGroup
            role="tab"
            label={t("maintenance.rename.title")}
            options={RENAMEABLE_FIELDS.map((value) => ({
              value,
              label: t(FIELD_LABEL_KEYS[value]),
            }))}
            value={field}
            onChange={(chosenField) => {
              setField(chosenField);
              setSearchText("");
            }}
          />
          <SearchBox
            placeholder={t("common.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
    >
      <QueryContent query={{ ...query, data: query.currentData }}>
        {(values) => (
          <ValueList
            field={field}
            fieldLabel={t(FIELD_LABEL_KEYS[field])}
            values={values}
            searchText={searchText}
            onClearSearch={() => setSearchText("")}
          />
        )}
      </QueryContent>
    </DetailScreen>
  );
}
