import type { StudentIdentity } from "../../../database/studentIdentities";
import type { Contact } from "../../../models/contact";
import type { Piece } from "../../../models/piece";
import type { Student } from "../../../models/student";
import { getFullName } from "../../../models/studentName";

export type ImportedRecord =
  | { type: "student"; record: Student }
  | { type: "piece"; record: Piece }
  | { type: "contact"; record: Contact };

/** A record of the notebook, which a row can duplicate. */
export type ExistingRecord = ImportedRecord | { type: "student"; record: StudentIdentity };

/** Ignores case and spacing. Accents count: "Pena" and "Peña" are different names. */
export function buildTextKey(...parts: string[]): string {
  return parts.join("|").normalize("NFC").toLowerCase().replace(/\s+/g, " ").trim();
}

/** Two records with the same key are duplicates. */
export function getDuplicateKey({ type, record }: ExistingRecord): string {
  switch (type) {
    case "student":
      return buildTextKey(getFullName(record), record.birthDate ?? "");
    case "contact":
      return buildTextKey(record.name, record.role);
    case "piece": {
      const { title, composer, instrument, ensemble, level, links } = record;
      // Without a composer, only its links tell one "Sonata in C" from another.
      return buildTextKey(title, composer || links.join(" "), instrument, ensemble, level);
    }
  }
}
