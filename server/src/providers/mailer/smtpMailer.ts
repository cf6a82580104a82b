import nodemailer from "nodemailer";
import { z } from "zod";
import { parseEnvironment, type Environment } from "../../config.ts";
import type { Mailer } from "./Mailer.ts";

const TIMEOUT_MS = 15_000;

const environmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const { SMTP_URL, MAIL_FROM } = parseEnvironment(environmentSchema, environment);
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      try {
        await transport.sendMail({ ...email, from: MAIL_FROM });
      } catch (error) {
        // The original message can quote the recipient's address, and errors are logged.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`SMTP delivery failed with code ${code}, responseCode ${responseCode}`);
      }
    },
  };
}
