// Converts between our types and the bodies of Banco Central's Pix API.
import { z } from "zod";
import { sumValues } from "../../utils/collections.ts";
import { sanitizeText } from "../../utils/text.ts";
import type { BillingAccount, ChargeRequest, ChargeState, ProviderStatus } from "./Billing.ts";
import { createBrCode } from "./brCode.ts";

/** The API may add statuses. Any other counts as pending, so that it is read again. */
const STATUS_BY_NAME: Record<string, ProviderStatus> = {
  APROVADA: "active",
  CONCLUIDA: "paid",
  REJEITADA: "failed",
  EXPIRADA: "failed",
  CANCELADA: "cancelled",
  REMOVIDA_PELO_USUARIO_RECEBEDOR: "cancelled",
  REMOVIDA_PELO_PSP: "cancelled",
};
const PERIOD_NAMES = { monthly: "MENSAL", quarterly: "TRIMESTRAL" };
const ACCOUNT_TYPE_NAMES = { checking: "CORRENTE", savings: "POUPANCA", payment: "PAGAMENTO" };

const amountSchema = z
  .string()
  .regex(/^\d{1,10}\.\d\d$/)
  .transform((text) => Number(text.replace(".", "")));

const paymentSchema = z
  .object({
    endToEndId: z.string(),
    valor: amountSchema,
    horario: z.coerce.date(),
    devolucoes: z.array(z.object({ valor: amountSchema, status: z.string() })).nullish(),
  })
  .transform(({ endToEndId, valor, horario, devolucoes }) => ({
    providerPaymentId: endToEndId,
    amountCents: valor,
    paidAt: horario,
    refundedCents: sumValues(devolucoes ?? [], (refund) =>
      refund.status === "DEVOLVIDO" ? refund.valor : 0,
    ),
  }));

const chargeSchema = z.object({
  txid: z.string(),
  status: z.string(),
  location: z.string().nullish(),
  pixCopiaECola: z.string().nullish(),
  pix: z.array(paymentSchema).nullish(),
});

const subscriptionSchema = z.object({
  idRec: z.string(),
  status: z.string(),
  loc: z.object({ location: z.string() }).nullish(),
  dadosQR: z.object({ pixCopiaECola: z.string().nullish() }).nullish(),
});

export function createStateSchema(
  kind: ChargeRequest["kind"],
  account: BillingAccount,
): z.ZodType<ChargeState> {
  if (kind === "subscription") {
    return subscriptionSchema.transform(({ idRec, status, loc, dadosQR }) => ({
      providerRef: idRec,
      status: STATUS_BY_NAME[status] ?? "pending",
      pixCode: dadosQR?.pixCopiaECola ?? (loc ? createBrCode(kind, loc.location, account) : null),
      payments: [],
    }));
  }
  return chargeSchema
    .refine(({ status, pix }) => status !== "CONCLUIDA" || pix?.length)
    .transform(({ txid, status, location, pixCopiaECola, pix }) => ({
      providerRef: txid,
      status: STATUS_BY_NAME[status] ?? "pending",
      pixCode: pixCopiaECola ?? (location ? createBrCode("immediate", location, account) : null),
      payments: pix ?? [],
    }));
}

export function createRequestBody(
  request: ChargeRequest,
  { pixKey, bankAccount }: BillingAccount,
): object {
  const amount = (request.amountCents / 100).toFixed(2);
  switch (request.kind) {
    case "immediate":
      return {
        calendario: { expiracao: request.durationMs / 1000 },
        valor: { original: amount },
        chave: pixKey,
        solicitacaoPagador: sanitizeText(request.description, 140),
      };
    case "subscription":
      return {
        vinculo: {
          contrato: request.contractId,
          objeto: sanitizeText(request.description, 35),
          devedor: { cpf: request.payer.cpf, nome: sanitizeText(request.payer.name, 140) },
        },
        calendario: {
          dataInicial: request.firstDueDate,
          periodicidade: PERIOD_NAMES[request.interval],
        },
        valor: { valorRec: amount },
        recebedor: bankAccount?.agreement ? { convenio: bankAccount.agreement } : undefined,
        politicaRetentativa: "NAO_PERMITE",
        loc: Number(request.requestRef),
      };
    case "cycle":
      return {
        idRec: request.subscriptionRef,
        infoAdicional: sanitizeText(request.description, 140),
        calendario: { dataDeVencimento: request.dueDate },
        valor: { original: amount },
        ajusteDiaUtil: true,
        recebedor: bankAccount && {
          agencia: bankAccount.branch || undefined,
          conta: bankAccount.number,
          tipoConta: ACCOUNT_TYPE_NAMES[bankAccount.type],
        },
      };
  }
}

/** A PIX sent to the key outside any charge has no `txid`. */
const eventItemsSchema = z
  .array(z.object({ txid: z.string().optional(), idRec: z.string().optional() }))
  .default([]);
const eventSchema = z.object({
  pix: eventItemsSchema,
  recs: eventItemsSchema,
  cobsr: eventItemsSchema,
});

export function readPixEvent(body: unknown): string[] {
  const items = Object.values(eventSchema.safeParse(body).data ?? {}).flat();
  return items
    .flatMap(({ txid, idRec }) => txid ?? idRec ?? [])
    .filter((reference) => /^\w+$/.test(reference));
}
