import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export const REFUSED_ADDRESS = "refused@example.com";

/** A real SMTP server on loopback. `inbox` holds what it received, shaped like `Email`. */
export async function openSmtpListener() {
  const inbox = [];
  const listener = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REFUSED_ADDRESS ? new Error(`${address} is unknown`) : null),
    async onData(stream, { envelope }, callback) {
      const { subject, text, html, attachments } = await simpleParser(stream);
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
        html,
        attachments: attachments.map(({ filename, contentType, content }) => ({
          filename,
          contentType,
          content: content.toString(),
        })),
      });
      callback();
    },
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    inbox,
    closeListener: () => listener.close(),
  };
}
