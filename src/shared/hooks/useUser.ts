import { createContext } from "react";
import type { Schema } from "@/services/api";
import { useRequiredContext } from "./useRequiredContext";

export const UserContext = createContext<Schema<"User"> | null>(null);

/** The signed-in user. */
export function useUser(): Schema<"User"> {
  return useRequiredContext(UserContext, "UserContext");
}

/** The id of the signed-in client's own record. Only for the client's screens. */
export function useOwnClientId(): string {
  const { clientId, role } = useUser();
  if (clientId === null) throw new Error(`useOwnClientId requires role client, received ${role}`);
  return clientId;
}
