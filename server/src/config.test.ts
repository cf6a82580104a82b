import { expect, test } from "vitest";
import { parseConfig } from "./config.ts";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://prumo@localhost/prumo",
  PUBLIC_URL: "https://prumo.example/",
  ENCRYPTION_KEY: Buffer.alloc(32).toString("base64"),
};

test("removes the trailing slash of PUBLIC_URL", () => {
  expect(parseConfig(ENVIRONMENT).publicUrl).toBe("https://prumo.example");
});

test.each(Object.keys(ENVIRONMENT))("names %s when it is empty", (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: "" })).toThrow(`${name}: is not set`);
});

test("rejects a short ENCRYPTION_KEY", () => {
  expect(() => parseConfig({ ...ENVIRONMENT, ENCRYPTION_KEY: "c2hvcnQ=" })).toThrow(
    "ENCRYPTION_KEY: must be 32 bytes",
  );
});
