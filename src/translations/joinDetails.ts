/** Joins the non-empty parts of a subtitle: "Violin · Grade 4". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
