import type { Response, Router } from "express";
import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import type { DevContext } from "../devContext.ts";

/** One card of the console, with the routes behind its links and buttons. */
export interface ConsoleSection {
  title: string;
  renderContent(context: DevContext): ReactNode | Promise<ReactNode>;
  /** `router` is mounted at /dev. */
  addRoutes?(router: Router, context: DevContext): void;
}

export function sendConsolePage(response: Response, title: string, content: ReactNode): void {
  const page = (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="stylesheet" href="/assets/site.css" />
      </head>
      <body>
        <main>
          <h1>{title}</h1>
          {content}
        </main>
      </body>
    </html>
  );
  response.send(`<!doctype html>${renderToStaticMarkup(page)}`);
}
