const PHONE_NUMBER_PATTERN = /\+?[\s(]*\d[\d\s()./-]*/;
const NUMBER_SEPARATOR = " / ";
// As in "+49 (0) 30 1234567": dialled only from inside the country.
const OPTIONAL_TRUNK_PREFIX = /(?<=\+\d+\s*)\(0\)/;

/** Returns the URL of the first number in the free text `phone`, or null if it has none. */
export function buildPhoneUrl(phone: string): string | null {
  const [firstEntry = ""] = phone.replace(OPTIONAL_TRUNK_PREFIX, "").split(NUMBER_SEPARATOR);
  const phoneNumber = PHONE_NUMBER_PATTERN.exec(firstEntry)?.[0];
  return phoneNumber ? `tel:${phoneNumber.replace(/[^\d+]/g, "")}` : null;
}

/** Encodes `email`, so that a "?" in it cannot add headers to the message. */
export function buildEmailUrl(email: string): string | null {
  return email === "" ? null : `mailto:${encodeURIComponent(email).replace("%40", "@")}`;
}
