import { MINUTE_SECONDS, SIGN_IN_CODE_TTL_SECONDS } from "../config/limits";
import type { Language } from "../schemas/auth";

const TTL_MINUTES = SIGN_IN_CODE_TTL_SECONDS / MINUTE_SECONDS;

const TEXTS: Record<Language, { subject: string; instruction: string; note: string }> = {
  en: {
    subject: "Your Ledgerline sign-in code",
    instruction: "Enter this code in Ledgerline to sign in:",
    note: `It is valid for ${TTL_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
  },
  es: {
    subject: "Tu código de acceso a Ledgerline",
    instruction: "Escribe este código en Ledgerline para iniciar sesión:",
    note: `Es válido durante ${TTL_MINUTES} minutos. Si no lo has pedido, puedes ignorar este correo.`,
  },
  fr: {
    subject: "Votre code de connexion Ledgerline",
    instruction: "Saisissez ce code dans Ledgerline pour vous connecter :",
    note: `Il est valable ${TTL_MINUTES} minutes. Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.`,
  },
  de: {
    subject: "Ihr Anmeldecode für Ledgerline",
    instruction: "Geben Sie diesen Code in Ledgerline ein, um sich anzumelden:",
    note: `Er ist ${TTL_MINUTES} Minuten gültig. Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.`,
  },
  it: {
    subject: "Il tuo codice di accesso a Ledgerline",
    instruction: "Inserisci questo codice in Ledgerline per accedere:",
    note: `È valido per ${TTL_MINUTES} minuti. Se non l’hai richiesto, puoi ignorare questa email.`,
  },
};

/** The code stays out of the subject, which mail servers log. */
export function composeSignInEmail(language: Language, code: string) {
  const { subject, instruction, note } = TEXTS[language];
  const groupedCode = code.replace(/\d{6}(?=\d)/g, "$& ");
  return { subject, text: `${instruction}\n\n${groupedCode}\n\n${note}\n` };
}
