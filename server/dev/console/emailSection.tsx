import type { ConsoleSection } from "./ConsolePage.tsx";

const MAX_LISTED_COUNT = 30;

export const emailSection: ConsoleSection = {
  title: "Sent e-mails",
  renderContent: ({ mailer }) =>
    mailer.sentEmails
      .map((email, index) => (
        <p key={index}>
          <a href={`/dev/emails/${index}`}>{email.subject}</a>{" "}
          <span className="muted">to {email.to}</span>
        </p>
      ))
      .slice(-MAX_LISTED_COUNT)
      .reverse(),
  addRoutes(router, { mailer }) {
    router.get("/emails", (request, response) => {
      response.json(
        mailer.sentEmails.filter((email) => !request.query.to || email.to === request.query.to),
      );
    });
    router.get("/emails/:index", (request, response, next) => {
      const email = mailer.sentEmails[Number(request.params.index)];
      if (email) response.send(email.html);
      else next();
    });
  },
};
