import { expect } from "vitest";
import {
  createCsv,
  createTestAccount,
  createTestClient,
  createTestTransaction,
  getCategoryId,
  getOverview,
  importStatement,
  listTransactions,
  uploadStatement,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { readStatementFile } from "../../../test/statementFiles.ts";

const CSV_BY_ACCOUNT_TYPE = {
  checking: createCsv(
    "05/10/2026;SALARIO TECELAR LTDA;8.000,00",
    "06/10/2026;PAGAMENTO ALUGUEL;-2.500,00",
    "09/10/2026;Pagamento de fatura;-3.000,00",
    "13/10/2026;APLICACAO POUPANCA;-1.000,00",
    "20/10/2026;CREDITO EMPRESTIMO PESSOAL;5.000,00",
  ),
  credit_card:
    "date,title,amount\n2026-10-03,Lojas Renner,2800.00\n2026-10-09,Pagamento recebido,-3000.00\n2026-10-21,Estorno Lojas Renner,-200.00",
};

/** Nothing in this file tells that it is a card's. */
const UNDETECTED_CARD_CSV = createCsv("01/10/2026;Pagamento;300,00", "02/10/2026;IFOOD;-100,00");
const BILL_PAYMENT = {
  date: "2026-10-09",
  description: "Pagamento de fatura",
  amountCents: -10_000,
};

async function importExample(client, accountType) {
  return importStatement(client, CSV_BY_ACCOUNT_TYPE[accountType], {
    accountId: (await createTestAccount(client, accountType)).id,
  });
}

async function listCategoryKeys(client, absoluteCents) {
  return (await listTransactions(client))
    .filter((row) => Math.abs(row.amountCents) === absoluteCents)
    .map((row) => row.category.key);
}

test.for([
  ["checking", "credit_card"],
  ["credit_card", "checking"],
])(
  "leaves transfers out of the totals when %s is imported before %s",
  async (accountTypes, { client }) => {
    for (const accountType of accountTypes) await importExample(client, accountType);

    expect(await getOverview(client)).toMatchObject({
      incomeCents: 800_000,
      expenseCents: 510_000,
      balanceCents: 290_000,
    });
  },
);

test("subtracts a refund from its category", async ({ client }) => {
  await importExample(client, "credit_card");

  expect((await getOverview(client)).categories).toMatchObject([
    { category: { key: "shopping" }, expenseCents: 260_000 },
  ]);
});

test("counts a card bill as an expense again when the invoice is undone", async ({
  educator,
  client,
}) => {
  await importExample(client, "checking");
  const invoice = await importExample(client, "credit_card");

  await educator.delete(invoice.path);

  expect(await listCategoryKeys(client, 300_000)).toEqual(["unitemized_card_bill"]);
});

test("counts uncategorized rows by their sign", async ({ client }) => {
  await createTestTransaction(client, {
    description: "PIX RECEBIDO JOANA LIMA",
    amountCents: 10_000,
  });
  await createTestTransaction(client, {
    description: "PIX ENVIADO CARLOS NUNES",
    amountCents: -3000,
  });

  expect(await getOverview(client)).toMatchObject({
    incomeCents: 10_000,
    expenseCents: 3000,
    reviewCount: 2,
  });
});

test.for([
  ["nubank_account.csv", "nubank_card_new.csv", 187_342, "card_payment"],
  ["inter_account.csv", "inter_card.csv", 121_658, "card_payment"],
  ["nubank_account.csv", "inter_account.csv", 60_000, "own_transfer"],
])(
  "pairs the transfer between %s and %s",
  async ([firstFile, secondFile, absoluteCents, expectedKey], { client }) => {
    for (const fileName of [firstFile, secondFile])
      await importStatement(client, readStatementFile(fileName));

    expect(await listCategoryKeys(client, absoluteCents)).toEqual([expectedKey, expectedKey]);
  },
);

test("matches own transfers again when the client's name is corrected", async ({ educator }) => {
  const client = await createTestClient(educator, { name: "Marina" });
  await importStatement(client, readStatementFile("nubank_account.csv"));

  await educator.patch(client.path, { name: "Marina Quintela Brandão" });

  expect(await listCategoryKeys(client, 60_000)).toEqual(["own_transfer"]);
});

test("moves an edited transaction between months", async ({ educator, client }) => {
  const { id } = await createTestTransaction(client, { date: "2026-10-05", amountCents: -4000 });

  await educator.patch(`${client.path}/transactions/${id}`, {
    date: "2026-09-05",
    amountCents: -5000,
  });

  expect((await getOverview(client)).trend.slice(-2)).toMatchObject([
    { month: "2026-09", expenseCents: 5000 },
    { month: "2026-10", transactionCount: 0 },
  ]);
});

test("counts a file as an invoice when the review assigns it to a card", async ({
  educator,
  client,
}) => {
  await createTestTransaction(client, BILL_PAYMENT);
  const { path } = await uploadStatement(client, UNDETECTED_CARD_CSV);
  await educator.patch(path, { account: { name: "Cartão", type: "credit_card" } });

  await educator.post(`${path}/confirmation`, {});

  expect(await getOverview(client)).toMatchObject({ incomeCents: 0, expenseCents: 10_000 });
});

test("counts a file as an invoice when its account becomes a card", async ({
  educator,
  client,
}) => {
  await createTestTransaction(client, BILL_PAYMENT);
  const { id: accountId } = await createTestAccount(client);
  await importStatement(client, UNDETECTED_CARD_CSV, { accountId });

  await educator.patch(`${client.path}/accounts/${accountId}`, { type: "credit_card" });

  expect(await getOverview(client)).toMatchObject({ incomeCents: 0, expenseCents: 10_000 });
});

test("counts no payment credit as income when the suggested account is a card", async ({
  educator,
  client,
}) => {
  const { id: accountId } = await createTestAccount(client);
  await importStatement(client, createCsv("02/09/2026;IFOOD;-300,00"), { accountId });
  await educator.patch(`${client.path}/accounts/${accountId}`, { type: "credit_card" });

  await importStatement(client, UNDETECTED_CARD_CSV);

  expect((await getOverview(client)).incomeCents).toBe(0);
});

test("matches a bill payment to an invoice as corrected in review", async ({
  educator,
  client,
}) => {
  await createTestTransaction(client, BILL_PAYMENT);
  const { path } = await uploadStatement(client, "date,title,amount\n2026-10-02,iFood,70.00");
  await educator.post(`${path}/rows`, {
    date: "2026-10-01",
    description: "Petz",
    amountCents: -3000,
  });

  await educator.post(`${path}/confirmation`, {});

  expect((await getOverview(client)).expenseCents).toBe(10_000);
});

test("keeps another card's bill as an expense beside an export of several paid months", async ({
  client,
}) => {
  const lines = [
    "2026-08-09,Pagamento recebido,-400.00",
    "2026-08-20,iFood,500.00",
    "2026-09-09,Pagamento recebido,-500.00",
    "2026-09-20,iFood,30.00",
  ];
  await importStatement(client, ["date,title,amount", ...lines].join("\n"));

  await createTestTransaction(client, BILL_PAYMENT);

  expect((await getOverview(client)).expenseCents).toBe(10_000);
});

test("matches a bill payment to an invoice that came as two files", async ({ client }) => {
  await importStatement(client, "date,title,amount\n2026-10-01,iFood,70.00");
  await importStatement(client, "date,title,amount\n2026-10-02,Petz,30.00");

  await createTestTransaction(client, BILL_PAYMENT);

  expect((await getOverview(client)).expenseCents).toBe(10_000);
});

test("reduces the category that the user gave a refunded purchase", async ({
  educator,
  client,
}) => {
  const categoryId = await getCategoryId(educator, "pets");
  await createTestTransaction(client, { description: "Amazon", amountCents: -20_000, categoryId });

  await createTestTransaction(client, { description: "Estorno Amazon", amountCents: 20_000 });

  expect((await getOverview(client)).categories).toEqual([]);
});

test("counts a credit as income once the user marks its opposite debit as an expense", async ({
  educator,
  client,
}) => {
  await createTestTransaction(client, {
    description: "PIX RECEBIDO",
    amountCents: 4000,
    accountId: (await createTestAccount(client)).id,
  });
  const { id } = await createTestTransaction(client, {
    description: "PIX ENVIADO",
    amountCents: -4000,
    accountId: (await createTestAccount(client)).id,
  });

  await educator.patch(`${client.path}/transactions/${id}`, {
    categoryId: await getCategoryId(educator, "pets"),
  });

  expect(await getOverview(client)).toMatchObject({ incomeCents: 4000, expenseCents: 4000 });
});

test.for([
  [
    "installments dated at the start of the billing cycle",
    ["09-10 1/6", "09-26 2/6", "10-26 3/6"],
    30_000,
  ],
  ["a purchase paid off early", ["09-10 1/3", "10-10 2/3", "10-15 3/3"], 0],
  ["equal purchases in consecutive months", ["09-10 1/3", "10-10 2/3", "10-05 1/3"], 30_000],
])("counts each commitment once for %s", async ([, installments, expectedCents], { client }) => {
  const lines = installments.map(
    (text) => `2026-${text.replace(" ", ",Casas Bahia - Parcela ")},100.00`,
  );

  await importStatement(client, ["date,title,amount", ...lines].join("\n"));

  expect((await getOverview(client)).commitments.totalCents).toBe(expectedCents);
});

test("shows remaining installments as commitments and totals only the billed one", async ({
  client,
}) => {
  await importStatement(
    client,
    "date,title,amount\n2026-09-02,Casas Bahia - Parcela 1/4,100.01\n2026-10-02,Casas Bahia - Parcela 2/4,100.00",
  );

  const { expenseCents, commitments } = await getOverview(client);

  expect(expenseCents).toBe(10_000);
  expect(commitments.months).toEqual([
    { month: "2026-11", amountCents: 10_000 },
    { month: "2026-12", amountCents: 10_000 },
  ]);
});

test("opens the latest month with data by default", async ({ educator, client }) => {
  await createTestTransaction(client, { date: "2026-08-05" });

  expect((await educator.get(`${client.path}/overview`)).body.month).toBe("2026-08");
});

test("returns the trend of the earliest accepted month", async ({ client }) => {
  expect((await getOverview(client, "1900-01")).trend).toHaveLength(12);
});
