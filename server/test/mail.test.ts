import { expect, test } from "vitest";
import { applyTransportDefaults, createSmtpMailer } from "../src/mail/smtpMailer";
import { startSmtpServer } from "./support/smtpServer";

const FROM = "Ledgerline <sign-in@example.org>";
const MESSAGE = { email: "teacher@example.org", language: "en", code: "012345" } as const;

test.each([
  ["en", "Your Ledgerline sign-in code"],
  ["es", "Tu código de acceso a Ledgerline"],
  ["fr", "Votre code de connexion Ledgerline"],
  ["de", "Ihr Anmeldecode für Ledgerline"],
  ["it", "Il tuo codice di accesso a Ledgerline"],
] as const)("the code is emailed in the language %s", async (language, subject) => {
  const smtp = await startSmtpServer();
  await createSmtpMailer(smtp.url, FROM).sendSignInCode({ ...MESSAGE, language });
  expect(smtp.messages).toMatchObject([{ subject, to: { text: MESSAGE.email } }]);
  expect(smtp.messages[0]?.text).toContain(MESSAGE.code);
});

test("a long code is emailed in groups of six digits", async () => {
  const smtp = await startSmtpServer();
  await createSmtpMailer(smtp.url, FROM).sendSignInCode({ ...MESSAGE, code: "012345678901234567" });
  expect(smtp.messages[0]?.text).toContain("\n012345 678901 234567\n");
});

test("a refused email is reported without its recipient", async () => {
  const smtp = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
  });
  await expect(createSmtpMailer(smtp.url, FROM).sendSignInCode(MESSAGE)).rejects.toMatchObject({
    code: "mail_unavailable",
    message: "The email could not be sent (EENVELOPE 550)",
  });
});

test("a remote SMTP host requires TLS by default", () => {
  expect(applyTransportDefaults("smtp://mail.example.org:587")).toContain("requireTLS=true");
});

test("nothing is sent unencrypted when TLS is required", async () => {
  const smtp = await startSmtpServer();
  const mailer = createSmtpMailer(`${smtp.url}?requireTLS=true`, FROM);
  await expect(mailer.sendSignInCode(MESSAGE)).rejects.toMatchObject({ code: "mail_unavailable" });
  expect(smtp.messages).toEqual([]);
});
