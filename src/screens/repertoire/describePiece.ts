import type { TFunction } from "i18next";

import type { PieceAttribute } from "../../models/pieceList";

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;

/** `value` is the attribute as text. An empty one reads "No composer", a difficulty "3 · Medium". */
export function describeAttributeValue(
  t: TFunction,
  attribute: PieceAttribute,
  value: string,
): string {
  if (value === "") return t(`repertoire.missing.${attribute}`);
  const difficulty = attribute === "difficulty" && DIFFICULTIES[Number(value) - 1];
  return difficulty ? `${value} · ${t(`repertoire.difficulties.${difficulty}`)}` : value;
}
