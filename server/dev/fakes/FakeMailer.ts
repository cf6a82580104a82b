import type { Email, Mailer } from "../../src/providers/mailer/Mailer.ts";

export class FakeMailer implements Mailer {
  readonly sentEmails: Email[] = [];

  async sendEmail(email: Email): Promise<void> {
    this.sentEmails.push(email);
  }

  /** Returns the first link of the latest e-mail to `recipient`. */
  findLatestLink(recipient: string): string | undefined {
    return this.sentEmails
      .findLast((email) => email.to === recipient)
      ?.text.match(/https?:\/\/\S+/)?.[0];
  }
}
