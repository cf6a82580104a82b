import type { Router } from "express";
import type { ReactNode } from "react";
import type { DevContext } from "../devContext.ts";
import { sendConsolePage } from "./ConsolePage.tsx";

const PAGE_TITLE = "Fake bank";
const INSTITUTIONS = [
  "Nubank",
  "Itaú",
  "Bradesco",
  "Banco do Brasil",
  "Caixa",
  "Santander",
  "Inter",
  "C6",
];

function ConsentForm({ institutions }: { institutions: string[] }): ReactNode {
  return (
    <form method="post" className="card">
      <p>Prumo asks to read your accounts, cards, balances and transactions for 12 months.</p>
      <div className="field">
        <label htmlFor="institution">Bank</label>
        <select id="institution" name="institution">
          {institutions.map((institution) => (
            <option key={institution}>{institution}</option>
          ))}
        </select>
      </div>
      <button className="button" name="answer" value="authorize">
        Authorize
      </button>
      <button className="button tonal" name="answer" value="refuse">
        Refuse
      </button>
    </form>
  );
}

/** Serves the page that stands in for the provider's widget. */
export function addConsentRoutes(router: Router, { openFinance }: DevContext): void {
  router.all("/bank", async (request, response) => {
    const sessionId = String(request.query.session);
    const session = await openFinance.findSession(sessionId);
    if (!session) {
      sendConsolePage(response.status(410), PAGE_TITLE, <p>This consent request has ended.</p>);
    } else if (request.method === "POST") {
      const institution =
        request.body?.answer === "authorize" ? String(request.body.institution) : null;
      response.redirect(303, (await openFinance.answerSession(sessionId, institution)).href);
    } else {
      const institutions = session.institution ? [session.institution] : INSTITUTIONS;
      sendConsolePage(response, PAGE_TITLE, <ConsentForm institutions={institutions} />);
    }
  });
}
