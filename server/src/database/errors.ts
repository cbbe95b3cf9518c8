/** Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown). */
const UNAVAILABLE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|53|57P)/;
/** pg raises these without a code. */
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = "code" in error ? String(error.code) : "";
  return UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(error.message);
}
