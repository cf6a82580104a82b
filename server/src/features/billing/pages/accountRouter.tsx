import { Router, type Request } from "express";
import type { Context } from "../../../context.ts";
import type { SessionUser } from "../../../http/access.ts";
import { HttpError } from "../../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../../http/rateLimit.ts";
import { BillingError } from "../../../providers/billing/Billing.ts";
import { HOUR_MS } from "../../../utils/dates.ts";
import { requirePageUser } from "../../../website/pageSession.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { submitForm } from "../../../website/submitForm.ts";
import { findCredentials, linkPaymentAccount, unlinkPaymentAccount } from "../paymentAccounts.ts";
import { accountFormSchema, createCredentials } from "./accountForm.ts";
import { PaymentAccountPage } from "./PaymentAccountPage.tsx";

const PAGE_PATH = "/account/payments";
const VERIFICATIONS_PER_EDUCATOR: RateLimit = {
  name: "payment_account",
  maxCount: 20,
  windowMs: HOUR_MS,
};

async function requirePageEducator(context: Context, request: Request): Promise<SessionUser> {
  const user = await requirePageUser(context, request);
  if (user.role !== "educator") throw new HttpError("not_found", "page requires role educator");
  return user;
}

export function createPaymentAccountRouter(context: Context): Router {
  const router = Router();
  const banks = context.billing?.banks ?? null;

  router.get(PAGE_PATH, async (request, response) => {
    const educator = await requirePageEducator(context, request);
    sendPage(
      response,
      <PaymentAccountPage
        banks={banks}
        linkedCredentials={await findCredentials(context, educator.id)}
      />,
    );
  });

  router.post(PAGE_PATH, async (request, response) => {
    const educator = await requirePageEducator(context, request);
    const linkedCredentials = await findCredentials(context, educator.id);
    const pageProps = { banks, linkedCredentials };
    await submitForm(request, response, {
      schema: accountFormSchema,
      renderPage: (state) => <PaymentAccountPage {...pageProps} state={state} />,
      async onValid({ replacesWebhook, ...values }) {
        await consumeRateLimit(context, VERIFICATIONS_PER_EDUCATOR, educator.id);
        // Open charges belong to the linked bank and key, so changing either takes unlinking first.
        const { bankId, pixKey } = linkedCredentials ?? values;
        try {
          await linkPaymentAccount(
            context,
            educator.id,
            createCredentials({ ...values, bankId, pixKey }, educator.name),
            replacesWebhook,
          );
          response.redirect(303, PAGE_PATH);
        } catch (error) {
          if (!(error instanceof BillingError)) throw error;
          sendPage(
            response.status(422),
            <PaymentAccountPage
              {...pageProps}
              state={{ values: request.body }}
              failure={error.code}
            />,
          );
        }
      },
    });
  });

  router.post(`${PAGE_PATH}/unlink`, async (request, response) => {
    await unlinkPaymentAccount(context, (await requirePageEducator(context, request)).id);
    response.redirect(303, PAGE_PATH);
  });

  return router;
}
