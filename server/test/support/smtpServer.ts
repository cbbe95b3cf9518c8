import type { SMTPServerOptions } from "smtp-server";
import { onTestFinished } from "vitest";
import { openMailbox } from "./mailbox";

/** Listens on loopback until the current test ends. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const mailbox = await openMailbox(options);
  onTestFinished(mailbox.close);
  return mailbox;
}
