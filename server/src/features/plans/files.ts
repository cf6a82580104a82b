import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { findClient, type ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { planFiles } from "../../db/tables/plans.ts";
import { userRole } from "../../db/tables/users.ts";
import { API_PREFIX } from "../../http/apiRouter.ts";
import { HttpError, requireRow } from "../../http/errors.ts";
import type { DownloadedFile } from "../../http/route.ts";
import { decryptText, encryptText } from "../../utils/crypto.ts";
import { addMilliseconds, MINUTE_MS } from "../../utils/dates.ts";
import { getFileName, requireContent, requirePlan } from "./queries.ts";
import type { PdfLink } from "./schemas.ts";

const LINK_DURATION_MS = 5 * MINUTE_MS;

/** A link's token is this object, encrypted and authenticated. */
const grantSchema = z.object({
  clientId: z.string(),
  planId: z.string(),
  role: z.enum(userRole.enumValues),
  expiresAt: z.coerce.date(),
});
type Grant = z.infer<typeof grantSchema>;

export async function getPdf(
  db: Database,
  client: ClientRecord,
  planId: string,
  role: Grant["role"],
): Promise<DownloadedFile> {
  const plan = await requirePlan(db, client.id, planId, role);
  const { content } = requireRow(
    await db.select().from(planFiles).where(eq(planFiles.planId, planId)),
    "plan file",
  );
  return { name: getFileName(plan, client.name), content };
}

/** For a browser, which cannot send the session token. */
export async function createPdfLink(
  { db, clock, config }: Context,
  clientId: string,
  planId: string,
  role: Grant["role"],
): Promise<PdfLink> {
  requireContent(await requirePlan(db, clientId, planId, role));
  const expiresAt = addMilliseconds(clock.getCurrentTime(), LINK_DURATION_MS);
  const grant: Grant = { clientId, planId, role, expiresAt };
  const token = encryptText(config.encryptionKey, JSON.stringify(grant));
  return { url: `${config.publicUrl}${API_PREFIX}/plan-files/${token}`, expiresAt };
}

function parseGrant(encryptionKey: Buffer, token: string): Grant {
  try {
    return grantSchema.parse(JSON.parse(decryptText(encryptionKey, token)));
  } catch {
    throw new HttpError("not_found", "token is not a plan link");
  }
}

export async function getLinkedPdf(
  { db, clock, config }: Context,
  token: string,
): Promise<DownloadedFile> {
  const { clientId, planId, role, expiresAt } = parseGrant(config.encryptionKey, token);
  if (expiresAt <= clock.getCurrentTime())
    throw new HttpError("link_expired", `link expired at ${expiresAt.toISOString()}`);
  const client = await findClient(db, clientId);
  if (!client) throw new HttpError("not_found", "client not found");
  return getPdf(db, client, planId, role);
}
