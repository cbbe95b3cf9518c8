import { createTransport } from "nodemailer";
import { ApiError } from "../ApiError";
import type { Mailer } from "../services";
import { composeSignInEmail } from "./signInEmail";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];
/** Below the 15 s after which devices abandon a request. */
const SMTP_TIMEOUT_MS = "10000";

/** Adds timeouts and, for a remote host, mandatory TLS, unless `smtpUrl` sets these options. */
export function applyTransportDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({
    requireTLS: String(!LOOPBACK_HOSTS.includes(url.hostname)),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  return url.href;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(applyTransportDefaults(smtpUrl));
  return {
    async sendSignInCode({ email, language, code }) {
      try {
        await transport.sendMail({ from, to: email, ...composeSignInEmail(language, code) });
      } catch (error) {
        // Only the codes are kept: the SMTP response text can quote the recipient.
        const failure = error as { code?: string; responseCode?: number };
        const reason = [failure.code, failure.responseCode].filter(Boolean).join(" ");
        throw new ApiError("mail_unavailable", `The email could not be sent (${reason})`);
      }
    },
  };
}
