import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components/feedback/showToast";
import { Icon } from "../../components/icons/Icon";
import { ListRow } from "../../components/lists/ListRow";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { TextValueSheet } from "../../components/sheets/TextValueSheet";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { AppText } from "../../components/text/AppText";
import type { RenameableField } from "../../database/renameValue";
import { useCourse } from "../../hooks/useCourse";
import { useLanguage } from "../../hooks/useLanguage";
import { getTextComparator } from "../../models/collation";
import { createSearchMatcher, normalizeSearchText } from "../../models/search";
import type { UsedValue } from "../../models/usedValues";
import { useRenameValueMutation } from "../../store/maintenanceApi";

interface ValueListProps {
  field: RenameableField;
  fieldLabel: string;
  values: UsedValue[];
  searchText: string;
  onClearSearch: () => void;
}

export function ValueList({
  field,
  fieldLabel,
  values,
  searchText,
  onClearSearch,
}: ValueListProps) {
  const { t } = useTranslation();
  const courseId = useCourse().id;
  const compareText = getTextComparator(useLanguage());
  const [renameValue] = useRenameValueMutation();
  const [editedValue, setEditedValue] = useState<UsedValue | null>(null);
  const sortedValues = useMemo(
    () => [...values].sort((left, right) => compareText(left.value, right.value)),
    [values, compareText],
  );

  async function saveValue(from: string, to: string) {
    if (to !== from) {
      const count = await renameValue({ courseId, field, from, to }).unwrap();
      const isMerged = values.some(({ value }) => value === to);
      showToast(t(`maintenance.rename.${isMerged ? "merged" : "renamed"}`, { count, value: to }));
    }
    setEditedValue(null);
  }

  if (values.length === 0) {
    return (
      <EmptyState
        title={t("maintenance.rename.emptyTitle")}
        message={t("maintenance.rename.emptyMessage")}
      />
    );
  }
  const matchesSearch = createSearchMatcher(searchText);
  const items = sortedValues.filter(({ value }) => matchesSearch(normalizeSearchText(value)));
  return (
    <>
      <SectionedCardList
        sections={[{ key: field, items }]}
        getItemKey={({ value }) => value}
        scrollResetKey={`${field}/${searchText}`}
        header={
          <AppText variant="caption" className="px-1 pb-2.5 pt-0.5">
            {t("maintenance.rename.scope")}
          </AppText>
        }
        emptyState={<NoResultsState onClear={onClearSearch} />}
        renderItem={(usedValue) => (
          <ListRow
            title={usedValue.value}
            value={t("maintenance.rename.useCount", { count: usedValue.count })}
            trailing={<Icon name="edit" size={18} />}
            onPress={() => setEditedValue(usedValue)}
          />
        )}
      />
      {editedValue && (
        <TextValueSheet
          title={editedValue.value}
          message={t("maintenance.rename.message", { count: editedValue.count })}
          label={fieldLabel}
          initialValue={editedValue.value}
          suggestions={sortedValues.map(({ value }) => value)}
          onSubmit={(value) => saveValue(editedValue.value, value)}
          onClose={() => setEditedValue(null)}
        />
      )}
    </>
  );
}
