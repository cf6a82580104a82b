import { create } from "zustand";
import type { Schema } from "@/services/api";

export type SessionEndReason = "expired" | "device_revoked";

interface SessionState {
  session: Schema<"Session"> | null;
  /** Why the last session ended, unless the user signed out. */
  endReason: SessionEndReason | null;
}

/** Only `features/auth` writes to this store. */
export const useSessionStore = create<SessionState>(() => ({ session: null, endReason: null }));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}
