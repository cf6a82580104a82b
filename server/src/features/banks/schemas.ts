import { z } from "zod";
import { connectionStatus } from "../../db/tables/banks.ts";
import { createTextSchema, idSchema, instantSchema } from "../../http/fields.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { OPEN_FINANCE_ERROR_CODES } from "../../providers/openFinance/OpenFinanceProvider.ts";
import { accountSchema } from "../accounts/schemas.ts";
import { cpfSchema } from "./taxId.ts";

export const connectionSchema = z
  .object({
    id: idSchema,
    institution: z.string(),
    status: z.enum(connectionStatus.enumValues),
    error: z
      .enum(OPEN_FINANCE_ERROR_CODES)
      .nullable()
      .describe("`consent_invalid` needs reconnecting; the server retries the others."),
    consentExpiresAt: instantSchema.nullable(),
    lastSyncAt: instantSchema.nullable(),
    nextManualSyncAt: instantSchema
      .nullable()
      .describe("Null unless the hourly limit applies now."),
    accounts: z.array(accountSchema),
  })
  .meta({ id: "BankConnection" });
export type BankConnection = z.infer<typeof connectionSchema>;

export const connectionListSchema = createPageSchema(connectionSchema).extend({
  unlinkedAccounts: z.array(accountSchema).describe("Accounts that belong to no connection."),
});
export type ConnectionList = z.infer<typeof connectionListSchema>;

export const newConnectSessionSchema = z.object({
  taxId: cpfSchema.describe("The client's CPF. It is passed to the provider and not stored."),
  connectionId: idSchema.optional().describe("The connection to reconnect."),
  returnUrl: createTextSchema(200)
    .optional()
    .describe(
      "The flow ends at this `prumo://` link, with `result` set to connected, cancelled or failed. With any other value it ends on a web page.",
    ),
});
export type NewConnectSession = z.infer<typeof newConnectSessionSchema>;

export const connectSessionSchema = z.object({ url: z.string() });

export const connectResultSchema = z.enum(["connected", "cancelled", "expired", "failed"]);
export type ConnectResult = z.infer<typeof connectResultSchema>;
