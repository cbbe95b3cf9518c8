/** By record type, the list from which deleting a student or a piece removes its id. */
export const LINK_FIELDS = {
  group: "studentIds",
  contact: "studentIds",
  activity: "pieceIds",
} as const;

export type LinkingType = keyof typeof LINK_FIELDS;

export function isLinkingType(type: string): type is LinkingType {
  return Object.hasOwn(LINK_FIELDS, type);
}
