import { readFileSync } from "node:fs";
import { z } from "zod";

const loginSchema = z.object({
  role: z.enum(["educator", "client"]),
  name: z.string(),
  email: z.string(),
  password: z.string(),
});

export const [educatorLogin, newEducatorLogin, clientLogin] = z
  .tuple([loginSchema, loginSchema, loginSchema])
  .parse(JSON.parse(readFileSync(new URL("../../../dev/logins.json", import.meta.url), "utf8")));
