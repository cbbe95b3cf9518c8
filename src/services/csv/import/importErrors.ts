export type RefusalReason =
  | "tooLarge"
  | "tooManyRows"
  | "tooManyColumns"
  | "workbook"
  | "invalidUtf8"
  | "notText"
  | "unbalancedQuotes"
  | "noHeader"
  | "noRows";

/** The file as a whole cannot be imported. */
export class RefusedFileError extends Error {
  override readonly name = "RefusedFileError";

  constructor(
    readonly reason: RefusalReason,
    readonly rowNumber?: number,
  ) {
    super(`CSV file refused: reason=${reason}, rowNumber=${rowNumber}`);
  }
}

export type InvalidRowReason =
  | "missingName"
  | "missingTitle"
  | "invalidBirthDate"
  | "invalidDate"
  | "invalidEmail"
  | "invalidPhone"
  | "invalidLink"
  | "invalidDifficulty"
  | "invalidSchedule"
  | "textTooLong"
  | "damagedText"
  | "extraCells"
  | "notARecord";

/** One row cannot be imported. `value` is the cell that caused it. */
export class InvalidRowError extends Error {
  override readonly name = "InvalidRowError";

  constructor(
    readonly reason: InvalidRowReason,
    readonly value = "",
  ) {
    super(`CSV row skipped: reason=${reason}`);
  }
}
