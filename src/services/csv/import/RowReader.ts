import { MAX_TEXT_LENGTH } from "../../../models/fields";
import { InvalidRowError, type InvalidRowReason } from "./importErrors";
import type { ColumnMapping, ColumnTarget } from "./importFields";
import { isPlaceholder } from "./parseValues";

// Control characters, and the mark that another program left for a letter it could not read.
const DAMAGED_CHARACTER = /[\uFFFD\x01-\x08\x0E-\x1F\x7F-\x9F]/;

/** Reads one row's cells by target. Its methods throw `InvalidRowError`. */
export class RowReader {
  private readonly cellsByTarget = new Map<ColumnTarget, string[]>();

  constructor(cells: string[], mapping: ColumnMapping) {
    mapping.forEach((target, columnIndex) => {
      const cell = cells[columnIndex];
      if (!target || !cell) return;
      if (DAMAGED_CHARACTER.test(cell)) throw new InvalidRowError("damagedText", cell);
      this.cellsByTarget.set(target, [...this.listCells(target), cell]);
    });
  }

  /** The non-empty cells of `target`, of any length. */
  listCells(target: ColumnTarget): string[] {
    return this.cellsByTarget.get(target) ?? [];
  }

  /** Joins the cells of `targets` with line breaks. */
  readLines(...targets: ColumnTarget[]): string {
    const text = targets.flatMap((target) => this.listCells(target)).join("\n");
    if (text.length > MAX_TEXT_LENGTH) throw new InvalidRowError("textTooLong");
    return text;
  }

  /** Joins the cells of `targets` into one line. */
  readText(...targets: ColumnTarget[]): string {
    return this.readLines(...targets).replace(/ ?[\n\t]\s*/g, " ");
  }

  /** `readText` with plain single spaces. Titles keep their no-break spaces, as French sets them. */
  readName(...targets: ColumnTarget[]): string {
    return this.readLines(...targets).replace(/\s+/g, " ");
  }

  /** Parses the first cell of `target` that has a value. `parse` returns undefined to reject it. */
  parseFirstCell<Value>(
    target: ColumnTarget,
    parse: (text: string) => Value | undefined,
    reason: InvalidRowReason,
  ): Value {
    const text = this.listCells(target).find((cell) => !isPlaceholder(cell)) ?? "";
    if (text.length > MAX_TEXT_LENGTH) throw new InvalidRowError("textTooLong");
    return requireValue(parse(text), reason, text);
  }

  /** Parses the lines of every cell of `target`. */
  parseLines<Value>(
    target: ColumnTarget,
    parse: (text: string) => Value | undefined,
    reason: InvalidRowReason,
  ): Value {
    const text = this.readLines(target);
    return requireValue(parse(text), reason, text);
  }
}

function requireValue<Value>(value: Value | undefined, reason: InvalidRowReason, text: string) {
  if (value === undefined) throw new InvalidRowError(reason, text);
  return value;
}
