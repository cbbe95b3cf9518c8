import { uniq } from "es-toolkit";

import type { ContactRole } from "../../../models/contact";
import { emailSchema, isHttpLink } from "../../../models/fields";
import { normalizeSearchText } from "../../../models/search";

// Each parser returns undefined for a cell that it cannot read.

const PLACEHOLDER =
  /^(\?*|n\.?\/?[ad]\.?|nan|null|none|unknown|tb[acd]|no|desconocid[oa]|inconnue?|unbekannt|k\.? ?a\.?|sconosciut[oa])$/i;
const SCIENTIFIC_NOTATION = /^\d[.,]?\d*e\+\d+$/i;
const PIANIST_ROLE = /pianist|accomp|acompa|repetit|repertorist|begleit/;
const TUTOR_ROLE = /tutor|tuteur|tutrice|referent|klassenle|principal/;

/** True for a blank and for what people type in its place, such as "n/a". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

/** Takes the first address of "Ana <ana@example.org>; other@example.org". */
export function parseEmail(text: string): string | undefined {
  if (isPlaceholder(text)) return "";
  const address = text.split(/mailto:|[\s<>;,]+/i).find((part) => part.includes("@"));
  return address && emailSchema.safeParse(address.replace(/\.$/, "")).data;
}

/** A number that a spreadsheet shortened to 3.46E+10 has lost its digits. */
export function parsePhone(text: string): string | undefined {
  return SCIENTIFIC_NOTATION.test(text) ? undefined : text.replace(/^(\d{6,})[.,]0$/, "$1");
}

export function parseLinks(text: string): string[] | undefined {
  if (isPlaceholder(text)) return [];
  const links = text
    .split(/[,;|]? +|\n+|[,;|](?=https?:)/)
    .filter(Boolean)
    .map((link) => link.replace(/^www\./i, "https://$&"));
  return links.every(isHttpLink) ? uniq(links) : undefined;
}

/** Accepts "3", "3.0", "3/5" and "★★★". */
export function parseDifficulty(text: string): number | null | undefined {
  if (isPlaceholder(text)) return null;
  const [, digit] = /^([1-5])([.,]0+| ?\/ ?5)?$/.exec(text.normalize("NFKC")) ?? [];
  return digit ? Number(digit) : /^([★*]{1,5})☆*$/.exec(text)?.[1]?.length;
}

/** Any role that names neither a pianist nor a tutor is a teacher. */
export function parseRole(text: string): ContactRole {
  const normalizedText = normalizeSearchText(text);
  if (PIANIST_ROLE.test(normalizedText)) return "pianist";
  return TUTOR_ROLE.test(normalizedText) ? "tutor" : "teacher";
}
