import { z } from "zod";
import { emailSchema, idSchema } from "../../http/fields.ts";
import { LANGUAGES } from "../../locales/languages.ts";
import { passwordInputSchema } from "../users/schemas.ts";

export const credentialsSchema = z.object({ email: emailSchema, password: passwordInputSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const userSchema = z
  .object({
    id: idSchema,
    role: z.enum(["educator", "client"]),
    name: z.string(),
    email: z.string(),
    language: z.enum(LANGUAGES),
    timeZone: z.string(),
    clientId: idSchema.nullable(),
    educatorId: idSchema,
    educatorName: z.string(),
  })
  .meta({ id: "User" });

export const currentUserSchema = z
  .object({
    ...userSchema.shape,
    integrations: z.object({
      openFinance: z.boolean(),
      push: z.boolean(),
      calendar: z.boolean(),
      billing: z.boolean(),
    }),
  })
  .meta({ id: "CurrentUser" });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;
