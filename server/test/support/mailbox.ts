import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

/** Starts an SMTP server on loopback that collects what it receives. */
export async function openMailbox(options: SMTPServerOptions = {}) {
  const messages: ParsedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
    ...options,
  });
  const socket = smtp.listen(0, "127.0.0.1");
  await once(socket, "listening");
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
