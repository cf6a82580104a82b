import { expect } from "vitest";
import { createApiCaller } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

test("exchanges a device token for a session after sign-out", async ({ app, educator }) => {
  const { body: device } = await educator.post("/device-tokens");
  await educator.delete("/sessions/current");

  const response = await createApiCaller(app).post("/device-tokens/exchange", device);

  expect(response.body.user.id).toBe(educator.id);
});

test("refuses a revoked device token", async ({ app, educator }) => {
  const { body: device } = await educator.post("/device-tokens");
  await createApiCaller(app).post("/device-tokens/revocation", device).expect(204);

  expect((await createApiCaller(app).post("/device-tokens/exchange", device)).status).toBe(401);
});

test("does not accept a device token as a session token", async ({ app, educator }) => {
  const { body: device } = await educator.post("/device-tokens");

  expect((await createApiCaller(app, device.deviceToken).get("/me")).status).toBe(401);
});
