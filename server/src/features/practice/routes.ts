import { defineRoute } from "../../http/route.ts";
import {
  availabilityFieldsSchema,
  availabilitySchema,
  capturePageSchema,
  captureTextSchema,
} from "./schemas.ts";
import {
  getPractice,
  serializeAvailability,
  serializeCapturePage,
  updatePractice,
} from "./service.ts";

export const practiceRoutes = [
  defineRoute({
    method: "put",
    path: "/capture-page",
    role: "educator",
    summary: "Set the capture page's headline and introduction",
    body: captureTextSchema,
    response: capturePageSchema,
    handle: async ({ context: { db, config }, user, body, language }) =>
      serializeCapturePage(config, await updatePractice(db, user.id, body), language),
  }),
  defineRoute({
    method: "get",
    path: "/availability",
    role: "educator",
    summary: "Get the weekly availability and the booking link",
    response: availabilitySchema,
    handle: async ({ context: { db, config }, user }) =>
      serializeAvailability(config, await getPractice(db, user.id)),
  }),
  defineRoute({
    method: "put",
    path: "/availability",
    role: "educator",
    summary: "Set the weekly availability, meeting length and blocked dates",
    body: availabilityFieldsSchema,
    response: availabilitySchema,
    handle: async ({ context: { db, config }, user, body }) =>
      serializeAvailability(config, await updatePractice(db, user.id, body)),
  }),
];
