import { buildEmailUrl, buildPhoneUrl } from "./contactUrls";

test.each([
  ["+34 600 12 34 56", "tel:+34600123456"],
  ["(555) 010-2030 after 5", "tel:5550102030"],
  ["+49 (0) 30/1234567", "tel:+49301234567"],
  ["600 123 456 / 911 222 333", "tel:600123456"],
  ["ask the office", null],
])("the phone text %s dials %s", (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test("an email address cannot add headers to the message", () => {
  expect(buildEmailUrl("a?bcc=b@example.com")).toBe("mailto:a%3Fbcc%3Db@example.com");
});
