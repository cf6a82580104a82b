import type { ResponseBody } from "@/services/api";
import { defineHandler, generateId, type Handler } from "../handler";

type Profile = ResponseBody<"/me">;

export function createUser(fields: Partial<Profile> = {}): Profile {
  const id = generateId();
  return {
    id,
    role: "educator",
    name: "Marina Educadora",
    email: "marina@example.com",
    language: "en",
    timeZone: "America/Sao_Paulo",
    clientId: null,
    educatorId: id,
    educatorName: "Marina Educadora",
    integrations: { openFinance: true, push: true },
    ...fields,
  };
}

export function createSessionState(): { user: Profile } {
  return { user: createUser() };
}

export function createSessionHandlers(state: { user: Profile }): Handler[] {
  return [
    defineHandler("post", "/sessions", () => ({ token: generateId(), user: state.user })),
    defineHandler("delete", "/sessions/current", () => {}),
    defineHandler("get", "/me", () => state.user),
  ];
}
