import type { ClientRecord } from "../../src/db/clientRecords.ts";
import type { User } from "../../src/features/users/service.ts";
import type { CLIENT_PROFILES } from "./clientProfiles.ts";

/** What each feature's seed builds on. */
export interface SeededPractice {
  educator: User;
  clients: Record<keyof typeof CLIENT_PROFILES, ClientRecord>;
}
