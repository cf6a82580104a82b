import type { ConsoleSection } from "./ConsolePage.tsx";

const MAX_LISTED_COUNT = 30;

export const pushSection: ConsoleSection = {
  title: "Sent pushes",
  renderContent: ({ pushSender }) =>
    pushSender.sentMessages
      .slice(-MAX_LISTED_COUNT)
      .reverse()
      .map(({ title, body, platform }, index) => (
        <p key={index}>
          <strong>{title}</strong> {body} <span className="muted">({platform})</span>
        </p>
      )),
  addRoutes(router, { pushSender }) {
    router.get("/pushes", (_request, response) => {
      response.json(pushSender.sentMessages);
    });
    // The preview's push fake polls this from its own origin, so it exposes only a count.
    router.get("/pushes/count", (request, response) => {
      const messages = pushSender.sentMessages.filter(({ token }) => token === request.query.token);
      response.set("Access-Control-Allow-Origin", "*").json(messages.length);
    });
  },
};
