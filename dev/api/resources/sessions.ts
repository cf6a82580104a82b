import type { ResponseBody } from "@/services/api";
import { addRecord, defineHandler, ErrorResponse, generateId, type Handler } from "../handler";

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
    integrations: { openFinance: true, push: true, billing: true, calendar: true },
    ...fields,
  };
}

interface SessionState {
  user: Profile;
  deviceTokens: string[];
}

export function createSessionState(): SessionState {
  return { user: createUser(), deviceTokens: [] };
}

export function createSessionHandlers(state: SessionState): Handler[] {
  return [
    defineHandler("post", "/device-tokens", () => ({
      deviceToken: addRecord(state.deviceTokens, generateId()),
    })),
    defineHandler("post", "/device-tokens/exchange", ({ body }) => {
      if (!state.deviceTokens.includes(body.deviceToken))
        throw new ErrorResponse(401, "invalid_credentials");
      return { token: generateId(), user: state.user };
    }),
    defineHandler("post", "/device-tokens/revocation", ({ body }) => {
      state.deviceTokens = state.deviceTokens.filter((token) => token !== body.deviceToken);
    }),
    defineHandler("post", "/sessions", () => ({ token: generateId(), user: state.user })),
    defineHandler("delete", "/sessions/current", () => {}),
    defineHandler("get", "/me", () => state.user),
  ];
}
