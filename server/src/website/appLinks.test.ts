import supertest from "supertest";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { createApp } from "../app.ts";
import { parseConfig } from "../config.ts";

const FINGERPRINTS = ["AB", "0F"].map((byte) => Array(32).fill(byte).join(":"));

function parseTestConfig(variables) {
  return parseConfig({
    DATABASE_URL: "postgres://localhost/prumo",
    PUBLIC_URL: "https://prumo.test",
    ENCRYPTION_KEY: Buffer.alloc(32).toString("base64"),
    ...variables,
  });
}

function requestFile(app, fileName: string, variables = {}) {
  const configuredApp = createApp({ ...app.context, config: parseTestConfig(variables) });
  return supertest(configuredApp).get(`/.well-known/${fileName}`);
}

test("gives booking links, and no other page, to the iOS app", async ({ app }) => {
  const response = await requestFile(app, "apple-app-site-association", {
    APPLE_TEAM_ID: "ABCDE12345",
  });

  expect(response.type).toBe("application/json");
  expect(response.body).toEqual({
    applinks: {
      details: [{ appIDs: ["ABCDE12345.br.com.prumo.app"], components: [{ "/": "/book/*" }] }],
    },
  });
});

test("names the Android package and each of its certificates", async ({ app }) => {
  const response = await requestFile(app, "assetlinks.json", {
    APP_ID: "com.example.prumo",
    ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(", ").toLowerCase(),
  });

  expect(response.body).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "com.example.prumo",
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

test.for(["apple-app-site-association", "assetlinks.json"])(
  "has no %s without its variable",
  async (fileName, { app }) => {
    expect((await requestFile(app, fileName)).status).toBe(404);
  },
);

test.for(["APPLE_TEAM_ID", "ANDROID_CERT_FINGERPRINTS"])("rejects a malformed %s", (name) => {
  expect(() => parseTestConfig({ [name]: "AB:CD" })).toThrow(name);
});
