import { eq } from "drizzle-orm";
import { Router, type Response } from "express";
import { toString as renderQrCode } from "qrcode";
import type { Context } from "../../../context.ts";
import { charges, type ChargeRecord } from "../../../db/tables/billing.ts";
import { users } from "../../../db/tables/users.ts";
import { HttpError, requireRow } from "../../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../../http/rateLimit.ts";
import { HOUR_MS } from "../../../utils/dates.ts";
import { sanitizeText } from "../../../utils/text.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { requireCharge } from "../queries.ts";
import { ensurePixCode } from "../service.ts";
import { PaymentPage } from "./PaymentPage.tsx";

const CODES_PER_LINK: RateLimit = { name: "pix_code", maxCount: 20, windowMs: HOUR_MS };
const MAX_TOKEN_LENGTH = 100;

interface LinkedCharge {
  record: ChargeRecord;
  educatorName: string;
}

async function requireLinkedCharge({ db }: Context, token: string): Promise<LinkedCharge> {
  const rows = await db
    .select({ record: charges, educatorName: users.name })
    .from(charges)
    .innerJoin(users, eq(users.id, charges.educatorId))
    .where(eq(charges.linkToken, sanitizeText(token, MAX_TOKEN_LENGTH)));
  return requireRow(rows, "charge");
}

async function sendPaymentPage(
  context: Context,
  response: Response,
  { record, educatorName }: LinkedCharge,
  hasBankFailed: boolean,
): Promise<void> {
  const charge = await requireCharge(context, eq(charges.id, record.id));
  const qrCodeUrl =
    charge.pixCode &&
    `data:image/svg+xml,${encodeURIComponent(await renderQrCode(charge.pixCode, { type: "svg" }))}`;
  sendPage(
    response,
    <PaymentPage
      charge={charge}
      educatorName={educatorName}
      qrCodeUrl={qrCodeUrl}
      hasBankFailed={hasBankFailed}
    />,
  );
}

export function createPaymentRouter(context: Context): Router {
  const router = Router();

  router.get("/pay/:token", async (request, response) => {
    await sendPaymentPage(
      context,
      response,
      await requireLinkedCharge(context, request.params.token),
      false,
    );
  });

  // A POST, so that a messenger's link preview creates nothing at the bank.
  router.post("/pay/:token", async (request, response) => {
    const linkedCharge = await requireLinkedCharge(context, request.params.token);
    await consumeRateLimit(context, CODES_PER_LINK, linkedCharge.record.id);
    try {
      await ensurePixCode(context, linkedCharge.record);
      response.redirect(303, request.path);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      await sendPaymentPage(context, response.status(error.status), linkedCharge, true);
    }
  });

  return router;
}
