import { splitFullName } from "./splitFullName";

test.each([
  ["Sanz Gil, Ana María", "en", "Ana María", "Sanz Gil"],
  ["LE BRAS Anne Laure", "fr", "Anne Laure", "LE BRAS"],
  ["Anne de SAINT-PAUL", "fr", "Anne", "de SAINT-PAUL"],
  ["Mary J. Byrne", "en", "Mary J.", "Byrne"],
  ["Jan van der Berg", "de", "Jan", "van der Berg"],
  ["Ana María Sanz de la Torre", "es", "Ana María", "Sanz de la Torre"],
  ["Ana Sanz", "es", "Ana", "Sanz"],
  ["Ada", "en", "Ada", ""],
] as const)("%s in %s is %j and %j", (fullName, language, firstName, lastName) => {
  expect(splitFullName(fullName, "firstName", language)).toEqual({ firstName, lastName });
});
