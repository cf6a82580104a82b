import { DAY_MS, HOUR_MS } from "../../utils/dates.ts";

export const LINK_PURPOSES = {
  sign_up: { path: "/sign-up", durationMs: DAY_MS },
  password_reset: { path: "/password-reset", durationMs: HOUR_MS },
} as const;

export type LinkPurpose = keyof typeof LINK_PURPOSES;
