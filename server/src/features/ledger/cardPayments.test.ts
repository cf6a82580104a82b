import { expect, test } from "vitest";
import { matchCardPayments } from "./cardPayments.ts";

const INVOICE = { accountId: "card", closingDate: "2026-10-01", totalCents: 100_000 };
const BOLETO_FIELDS = { operation: "other", description: "PAG BOLETO", suggestedConfidence: 0 };

function createDebit(statementDate, paidCents, fields = {}) {
  const defaults = {
    accountId: "checking",
    isCard: false,
    operation: "card_payment",
    description: "Pagamento de fatura",
    suggestedConfidence: 0.95,
  };
  return {
    ...defaults,
    id: `${statementDate} ${paidCents}`,
    statementDate,
    amountCents: -paidCents,
    ...fields,
  };
}

function createCredit(statementDate, cents) {
  return createDebit(statementDate, -cents, { accountId: "card", isCard: true });
}

function listDebitKeys(rows, invoices = []) {
  const matches = matchCardPayments(rows, invoices);
  return rows.filter((row) => !row.isCard).map((row) => matches.get(row.id)?.categoryKey);
}

test.each([
  ["2026-10-14", "card_payment"],
  ["2026-10-15", "unitemized_card_bill"],
])("gives a debit of 9 October with a credit on %s the category %s", (creditDate, expectedKey) => {
  expect(
    listDebitKeys([createDebit("2026-10-09", 50_000), createCredit(creditDate, 50_000)]),
  ).toEqual([expectedKey]);
});

test.each([
  ["2026-11-05", 100_000, "card_payment"],
  ["2026-10-09", 40_000, "card_payment"],
  ["2026-11-06", 100_000, "unitemized_card_bill"],
  ["2026-09-30", 100_000, "unitemized_card_bill"],
  ["2026-10-09", 100_001, "unitemized_card_bill"],
])(
  "gives a debit on %s of %i against an invoice of 100000 the category %s",
  (date, paidCents, expectedKey) => {
    expect(listDebitKeys([createDebit(date, paidCents)], [INVOICE])).toEqual([expectedKey]);
  },
);

test.each([
  ["FATURA PAGA ITAU UNICLASS", "unitemized_card_bill"],
  ["Pagamento fatura cartão Inter", "unitemized_card_bill"],
  ["PAGAMENTO FATURA NUBANK", "card_payment"],
  ["Pagamento de fatura", "card_payment"],
])(
  "gives the smaller debit %s against a Nubank invoice the category %s",
  (description, expectedKey) => {
    const debit = createDebit("2026-10-09", 40_000, { description });

    expect(listDebitKeys([debit], [{ ...INVOICE, institution: "Nubank" }])).toEqual([expectedKey]);
  },
);

test("applies an exact amount before an earlier partial one", () => {
  const rows = [createDebit("2026-10-05", 30_000), createDebit("2026-10-09", 100_000)];

  expect(listDebitKeys(rows, [INVOICE])).toEqual(["unitemized_card_bill", "card_payment"]);
});

test("pays an invoice once when it was imported twice", () => {
  const rows = [createDebit("2026-10-08", 100_000), createDebit("2026-10-09", 100_000)];

  expect(listDebitKeys(rows, [INVOICE, INVOICE])).toEqual(["card_payment", "unitemized_card_bill"]);
});

test("treats an invoice as paid once a debit matched its credit", () => {
  const rows = [
    createDebit("2026-10-09", 100_000),
    createCredit("2026-10-09", 100_000),
    createDebit("2026-10-20", 30_000),
  ];

  expect(listDebitKeys(rows, [INVOICE])).toEqual(["card_payment", "unitemized_card_bill"]);
});

test.each([
  [100_000, "unitemized_card_bill"],
  [60_000, "card_payment"],
])(
  "gives a debit of 60000, 10 days after a credit of %i, the category %s",
  (creditCents, expectedKey) => {
    const rows = [createCredit("2026-10-09", creditCents), createDebit("2026-10-19", 60_000)];

    expect(listDebitKeys(rows, [INVOICE])).toEqual([expectedKey]);
  },
);

test("matches a bare boleto to a credit of the same amount", () => {
  const boleto = createDebit("2026-10-09", 50_000, BOLETO_FIELDS);

  expect(listDebitKeys([boleto, createCredit("2026-10-10", 50_000)])).toEqual(["card_payment"]);
});

test.each([
  ["nu pagamentos s.a", "card_payment"],
  ["carlos nunes", undefined],
])(
  "gives a PIX to %s with the amount of a credit the category %s",
  (counterpartyName, expectedKey) => {
    const pix = createDebit("2026-10-09", 50_000, {
      operation: "transfer",
      counterpartyName,
      suggestedConfidence: 0,
    });

    expect(listDebitKeys([pix, createCredit("2026-10-10", 50_000)])).toEqual([expectedKey]);
  },
);

test.each([
  [100_000, { categoryKey: "card_payment", confidence: 0.5 }],
  [40_000, undefined],
])(
  "gives a bare boleto of %i against an invoice of 100000 the match %o",
  (paidCents, expectedMatch) => {
    const boleto = createDebit("2026-10-09", paidCents, BOLETO_FIELDS);

    expect(matchCardPayments([boleto], [INVOICE]).get(boleto.id)).toEqual(expectedMatch);
  },
);
