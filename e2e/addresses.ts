import { randomInt } from "node:crypto";

// Random ports let the tests run beside `npm run dev`. Playwright's workers inherit the variable.
process.env.E2E_PORT ??= String(randomInt(20_000, 30_000));

export const SERVER_PORT = Number(process.env.E2E_PORT);
export const APP_PORT = SERVER_PORT + 1;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
