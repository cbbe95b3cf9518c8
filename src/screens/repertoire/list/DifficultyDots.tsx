import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DIFFICULTIES } from "../describePiece";

export function DifficultyDots({ difficulty }: { difficulty: number }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t("repertoire.difficultyOutOf", { difficulty })}
      className="h-[18px] flex-row items-center gap-0.5"
    >
      {DIFFICULTIES.map((step) => (
        <View
          key={step}
          className={clsx("h-1.5 w-1.5 rounded-full", step <= difficulty ? "bg-text" : "bg-border")}
        />
      ))}
    </View>
  );
}
