/** Schema error messages. Each is a translation key, which form fields show under the input. */
export const ValidationMessage = {
  required: "validation.required",
  textTooLong: "validation.textTooLong",
  date: "validation.date",
  time: "validation.time",
  dateRange: "validation.dateRange",
  futureDate: "validation.futureDate",
  email: "validation.email",
  link: "validation.link",
  duration: "validation.duration",
  number: "validation.number",
  wholeNumber: "validation.wholeNumber",
  grade10: "validation.grade10",
  grade100: "validation.grade100",
  target: "validation.target",
} as const;
