import express, { Router } from "express";
import type { DevContext } from "../devContext.ts";
import { bankSection } from "./bankSection.tsx";
import { calendarSection } from "./calendarSection.tsx";
import { sendConsolePage, type ConsoleSection } from "./ConsolePage.tsx";
import { emailSection } from "./emailSection.tsx";
import { pushSection } from "./pushSection.tsx";
import { billingSection } from "./billingSection.tsx";

const SECTIONS: ConsoleSection[] = [
  billingSection,
  bankSection,
  calendarSection,
  emailSection,
  pushSection,
];

export function createConsoleRouter(context: DevContext): Router {
  const router = Router().use(express.urlencoded(), express.json());
  for (const section of SECTIONS) section.addRoutes?.(router, context);
  return router.get("/", async (_request, response) => {
    const cards = SECTIONS.map(async (section) => (
      <section key={section.title} className="card">
        <h2>{section.title}</h2>
        {await section.renderContent(context)}
      </section>
    ));
    sendConsolePage(response, "Prumo dev console", await Promise.all(cards));
  });
}
