import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardList } from "../../../components/lists/CardList";
import { AppText } from "../../../components/text/AppText";
import type { ImportEntity, ImportField } from "../../../services/csv/import/importFields";

const EXAMPLE_FIELDS: Record<ImportEntity, ImportField[]> = {
  students: ["firstName", "lastName", "instrument"],
  pieces: ["title", "composer", "level"],
  contacts: ["firstName", "lastName", "phone"],
};

const BAR_WIDTH_CLASS_NAMES = [
  ["w-3/5", "w-4/5", "w-1/2"],
  ["w-4/5", "w-1/2", "w-3/4"],
  ["w-2/5", "w-3/4", "w-3/5"],
];

/** A drawing of a spreadsheet with a header row. */
export function ExampleSheet({ entity }: { entity: ImportEntity }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="w-full max-w-[340px] self-center">
      <CardList>
        <View className="flex-row gap-2 bg-action-muted px-3.5 py-2.5">
          {EXAMPLE_FIELDS[entity].map((field) => (
            <AppText
              key={field}
              variant="badge"
              color="action"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className="flex-1"
            >
              {t(`csv.fields.${field}`)}
            </AppText>
          ))}
        </View>
        {BAR_WIDTH_CLASS_NAMES.map((classNames) => (
          <View key={classNames.join()} className="flex-row gap-2 px-3.5 py-3.5">
            {classNames.map((className) => (
              <View key={className} className="flex-1">
                <View className={clsx("h-2 rounded-full bg-border", className)} />
              </View>
            ))}
          </View>
        ))}
      </CardList>
    </View>
  );
}
