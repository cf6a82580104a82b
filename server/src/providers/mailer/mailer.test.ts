import { describe, expect, onTestFinished, test } from "vitest";
import { FakeMailer } from "../../../dev/fakes/FakeMailer.ts";
import { REFUSED_ADDRESS, openSmtpListener } from "../../../test/smtpListener.ts";
import { createSmtpMailer } from "./smtpMailer.ts";

const EMAIL = {
  to: "ana@example.com",
  subject: "Reunião às 9h",
  text: "Olá, Ana.",
  html: "<p>Olá, Ana.</p>",
};

async function createFakeSetup() {
  const mailer = new FakeMailer();
  return { mailer, inbox: mailer.sentEmails };
}

async function createSmtpSetup() {
  const { url, inbox, closeListener } = await openSmtpListener();
  onTestFinished(closeListener);
  return {
    mailer: createSmtpMailer({ SMTP_URL: url, MAIL_FROM: "Prumo <prumo@example.com>" }),
    inbox,
  };
}

describe.each([
  ["fake", createFakeSetup],
  ["SMTP", createSmtpSetup],
])("Mailer contract: %s", (_, createSetup) => {
  test("delivers the subject and both parts", async () => {
    const { mailer, inbox } = await createSetup();

    await mailer.sendEmail(EMAIL);

    expect(inbox).toMatchObject([EMAIL]);
  });

  test("delivers an attachment", async () => {
    const { mailer, inbox } = await createSetup();
    const attachments = [
      { filename: "meeting.ics", contentType: "text/calendar", content: "BEGIN:VCALENDAR" },
    ];

    await mailer.sendEmail({ ...EMAIL, attachments });

    expect(inbox[0].attachments).toEqual(attachments);
  });
});

describe("SMTP", () => {
  test("refuses to start without SMTP_URL", () => {
    expect(() => createSmtpMailer({ MAIL_FROM: "prumo@example.com" })).toThrow(
      "SMTP_URL: is not set",
    );
  });

  test("keeps a line break in the subject from adding a header", async () => {
    const { mailer, inbox } = await createSmtpSetup();

    await mailer.sendEmail({ ...EMAIL, subject: "Hi\r\nBcc: other@example.com" });

    expect(inbox).toMatchObject([{ to: "ana@example.com", subject: "Hi Bcc: other@example.com" }]);
  });

  test("reports a refusal without the recipient's address", async () => {
    const { mailer } = await createSmtpSetup();

    const error = await mailer
      .sendEmail({ ...EMAIL, to: REFUSED_ADDRESS })
      .catch((sendError) => sendError);

    expect(error.message).toBe("SMTP delivery failed with code EENVELOPE, responseCode 550");
  });
});
