import { z } from "zod";
import { accountType } from "../../db/tables/accounts.ts";
import { createTextSchema, idSchema } from "../../http/fields.ts";

export const accountTypeSchema = z.enum(accountType.enumValues).meta({ id: "AccountType" });

export const newAccountSchema = z.object({ name: createTextSchema(60), type: accountTypeSchema });
export type NewAccount = z.infer<typeof newAccountSchema>;

export const accountSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    type: accountTypeSchema,
    connectionId: idSchema.nullable(),
    balanceCents: z.int().nullable(),
    balanceDate: z.iso.date().nullable(),
    transactionCount: z.int(),
  })
  .meta({ id: "Account" });
export type Account = z.infer<typeof accountSchema>;
