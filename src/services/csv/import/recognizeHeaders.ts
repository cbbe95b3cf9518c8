import { memoize } from "es-toolkit";

import { LANGUAGES } from "../../../models/deviceSettings";
import { normalizeSearchText } from "../../../models/search";
import { i18n } from "../../../translations/i18n";
import {
  FATHER_WORD,
  FILLER_WORDS,
  GENDER_SUFFIX,
  GENERIC_NAME_HEADERS,
  GUARDIAN_WORD,
  HEADER_SYNONYMS,
  MOTHER_WORD,
  NUMBER_WORD,
  ORDINAL_WORDS,
  PERSON_WORDS,
} from "./headerVocabulary";
import {
  type ColumnMapping,
  type ColumnTarget,
  FIELDS_BY_ENTITY,
  GUARDIAN_FIELDS,
  type ImportEntity,
  type ImportField,
  isRepeatable,
} from "./importFields";

type HeaderField = ImportField | "genericName";

interface RecognizedHeader {
  field: HeaderField;
  /** Equal for the columns of one guardian; empty for the record's own columns. */
  guardianKey: string;
}

const MAX_HEADER_LENGTH = 100;

/** In parentheses, "mother" and "2" say whose column it is; "dd/mm/yyyy" says nothing. */
function isSignificantRemark(remark: string): boolean {
  return /^\d$/.test(remark) || normalizeSearchText(remark).split(/[\s/]/).some(isGuardianWord);
}

/** "Né(e) le" gives ["ne", "le"], and "guardian2Phone" gives ["guardian", "2", "phone"]. */
export function splitHeaderWords(header: string): string[] {
  const spacedHeader = header
    .normalize("NFKC")
    .replace(/\((.*?)\)/g, (_, remark: string) =>
      isSignificantRemark(remark) ? ` ${remark}` : " ",
    )
    .replace(/['’]/g, " ")
    .replace(/([a-z]{2})([A-Z][a-z])/g, "$1 $2");
  return normalizeSearchText(spacedHeader).match(/[a-z]+|\d+/g) ?? [];
}

function toLookupKey(words: string[]): string {
  const significantWords = words.filter((word) => !FILLER_WORDS.has(word) && !/^\d/.test(word));
  return significantWords.join("");
}

const getFieldsByKey = memoize((fields: readonly ImportField[]) => {
  const fieldsByKey = new Map<string, HeaderField>();
  for (const field of fields) {
    const labels = LANGUAGES.map((language) => i18n.getFixedT(language)(`csv.fields.${field}`));
    for (const header of [...labels, ...HEADER_SYNONYMS[field].split(",")]) {
      const words = splitHeaderWords(header);
      fieldsByKey.set(toLookupKey(words), field).set(words.join(""), field);
    }
  }
  for (const header of GENERIC_NAME_HEADERS) fieldsByKey.set(header, "genericName");
  return fieldsByKey;
});

function findField(words: string[], fields: readonly ImportField[]): HeaderField | undefined {
  const fieldsByKey = getFieldsByKey(fields);
  const unnumberedKey = toLookupKey(words.filter((word) => !NUMBER_WORD.test(word)));
  if (fieldsByKey.get(unnumberedKey) === "phone") return "phone";
  return fieldsByKey.get(words.join("")) ?? fieldsByKey.get(toLookupKey(words));
}

/** Returns the word of `header` that names a parent, such as "Madre" in "Teléfono madre". */
export function findParentWord(header: string): string | undefined {
  return header.split(/[^A-Za-zÀ-ÿ]+/).find((word) => getParentKey(normalizeSearchText(word)));
}

function getParentKey(word: string): string | undefined {
  if (MOTHER_WORD.test(word)) return "mother";
  return FATHER_WORD.test(word) ? "father" : undefined;
}

function isGuardianWord(word: string): boolean {
  return GUARDIAN_WORD.test(word) || getParentKey(word) !== undefined;
}

function recognizeGuardianHeader(words: string[]): RecognizedHeader | null {
  const parentKeys = words.flatMap((word) => getParentKey(word) ?? []);
  // An ordinal counts the guardian only directly before it: "Primer apellido segundo tutor".
  const ordinalWord = words[words.findIndex(isGuardianWord) - 1] ?? "";
  const number = ORDINAL_WORDS.get(ordinalWord) ?? words.findLast((word) => /^\d/.test(word));
  const guardianKey = (parentKeys.length === 1 ? parentKeys[0] : number) ?? "1";

  const fieldWords = words.filter((word) => !isGuardianWord(word) && !ORDINAL_WORDS.has(word));
  const field = toLookupKey(fieldWords) ? findField(fieldWords, GUARDIAN_FIELDS) : "fullName";
  return field ? { field, guardianKey } : null;
}

function findOwnField(words: string[], entity: ImportEntity): HeaderField | undefined {
  const fields = FIELDS_BY_ENTITY[entity];
  const field = findField(words, fields);
  if (field || entity === "pieces") return field;
  const otherWords = words.filter((word) => !PERSON_WORDS[entity].test(word));
  if (otherWords.length === words.length) return undefined;
  return otherWords.every((word) => GENDER_SUFFIX.test(word))
    ? "fullName"
    : findField(otherWords, fields);
}

function recognizeHeader(header: string, entity: ImportEntity): RecognizedHeader | null {
  const words = header.length > MAX_HEADER_LENGTH ? [] : splitHeaderWords(header);
  const field = findOwnField(words, entity);
  if (field) return { field, guardianKey: "" };
  const isGuardianHeader =
    entity === "students" &&
    (words.some(isGuardianWord) || findField(words, GUARDIAN_FIELDS) === "relation");
  return isGuardianHeader ? recognizeGuardianHeader(words) : null;
}

/** `siblingFields` are those of the same person or piece. Separate name parts beat a full name. */
function resolveField(field: HeaderField, siblingFields: HeaderField[], entity: ImportEntity) {
  const hasFirstName = siblingFields.includes("firstName");
  const hasLastName = siblingFields.includes("lastName");
  if (field === "fullName") return hasFirstName && hasLastName ? null : field;
  if (field !== "genericName") return field;
  if (entity === "pieces") return siblingFields.includes("title") ? null : "title";
  if (hasFirstName) return hasLastName ? null : "lastName";
  return hasLastName ? "firstName" : "fullName";
}

/** Guesses each column's target from its header, in any of the app's languages. */
export function recognizeHeaders(headers: string[], entity: ImportEntity): ColumnMapping {
  const recognizedHeaders = headers.map((header) => recognizeHeader(header, entity));
  const guardianKeys = [""];
  const usedTargets = new Set<ColumnTarget>();

  return recognizedHeaders.map((recognizedHeader, columnIndex) => {
    const isRepeatedHeader = headers.indexOf(headers[columnIndex] ?? "") < columnIndex;
    if (!recognizedHeader || isRepeatedHeader) return null;
    const { guardianKey } = recognizedHeader;
    const siblingFields = recognizedHeaders.flatMap((other) =>
      other?.guardianKey === guardianKey ? other.field : [],
    );
    const field = resolveField(recognizedHeader.field, siblingFields, entity);
    if (!field) return null;

    if (!guardianKeys.includes(guardianKey)) guardianKeys.push(guardianKey);
    const guardianNumber = guardianKeys.indexOf(guardianKey);
    const target = (guardianNumber > 0 ? `${field}/${guardianNumber}` : field) as ColumnTarget;
    if (usedTargets.has(target) && !isRepeatable(target)) return null;
    usedTargets.add(target);
    return target;
  });
}
