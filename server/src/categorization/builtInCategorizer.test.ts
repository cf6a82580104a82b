import { describe, expect, test } from "vitest";
import { builtInCategorizer } from "./builtInCategorizer.ts";
import { type Categorization, type CategorizationInput, REVIEW_THRESHOLD } from "./types.ts";

async function categorizeRow(
  description: string,
  fields: Partial<CategorizationInput> = {},
): Promise<Categorization> {
  const input = { description, amountCents: -1_000, isCard: false, ...fields };
  const [categorization] = await builtInCategorizer.categorizeTransactions([input]);
  return categorization!;
}

/** Returns the category key of a confident result, else "review". */
async function getOutcome(
  description: string,
  fields?: Partial<CategorizationInput>,
): Promise<string> {
  const { categoryKey, confidence } = await categorizeRow(description, fields);
  return confidence >= REVIEW_THRESHOLD ? categoryKey : "review";
}

describe("money out", () => {
  test.each([
    ["IFD*JOAO DA SILVA", "food"],
    ["IFD*DROGARIA SOL", "health"],
    ["UBER *TRIP", "transport"],
    ["UBER * EATS", "food"],
    ["99* POP", "transport"],
    ["99*Carlos Nunes", "transport"],
    ["PAYPAL NETFLIX", "subscriptions"],
    ["NETFLIX.COM", "subscriptions"],
    ["MERCADOLIVRE*CAFESOL", "shopping"],
    ["Pix enviado Sendas Distribuidora S/A", "groceries"],
    ["DA VIVO-SP 12345678", "utilities"],
    ["Pagamento fatura Vivo", "utilities"],
    ["Cartão de Todos", "health"],
  ])("recognizes the brand in %j as %s", async (description, expectedKey) => {
    expect(await getOutcome(description)).toBe(expectedKey);
  });

  test.each([
    ["AURORA SUPERMERC", "groceries"],
    ["MATEUS SUPERMERCAD", "groceries"],
    ["RSHOP-ESTACIONAME-21/09", "transport"],
    ["PAY PADAR 12/03", "food"],
    ["PAG*Tapiocadanaia", "food"],
    ["MP *JOAOBARBEARIA", "personal_care"],
    ["VIDAFARMA", "health"],
    ["A?OUGUE DO Z?", "groceries"],
    ["A OUGUE DO ZE", "groceries"],
    ["APLICA??O RDB", "investment_transfer"],
  ])("reads the truncated, concatenated or damaged %j as %s", async (description, expectedKey) => {
    expect(await getOutcome(description)).toBe(expectedKey);
  });

  test.each([
    ["RESTAURANTE DO POSTO", "food"],
    ["CLINICA VETERINARIA SOL", "pets"],
    ["HOSPITAL SOL ESTACIONAMENTO", "transport"],
    ["AZUL SEGUROS", "insurance"],
    ["Pix enviado Maria Souza Confeitaria", "food"],
    ["Pix enviado Luan Barbearia", "personal_care"],
    ["Compra no débito Luan Barbeiro", "personal_care"],
  ])("resolves the competing words of %j to %s", async (description, expectedKey) => {
    expect(await getOutcome(description)).toBe(expectedKey);
  });

  test.each([
    ['IOF de "Netflix"', "fees_interest"],
    ["MULTA TRANSITO VIA INTERNET", "taxes"],
    ["DB T CESTA", "fees_interest"],
    ["DÉB.CONV.DEMAIS EMPRESAS MASTERCARD", "card_payment"],
    ["Resgate de empréstimo", "debt_payments"],
    ["PAGAMENTO ALUGUEL", "housing"],
    ["Pagamento de Impostos - DAS", "taxes"],
    ["PARCELA EMPRESTIMO 03/24", "debt_payments"],
    ["APLICACAO POUPANCA", "investment_transfer"],
    ["Pagamento de fatura", "card_payment"],
    ["TED MESMA TITULARIDADE", "own_transfer"],
  ])("recognizes the operation %j as %s", async (description, expectedKey) => {
    expect(await getOutcome(description)).toBe(expectedKey);
  });

  test.each([
    "Pix enviado Marisa Leite Machado",
    "Pix enviado Kauane Carneiro Pinheiro",
    "Pix enviado Paulo Padilha Barbosa",
    "Pix enviado Keylla Luz",
    "Pix enviado Jucimara Batata",
    "Pix enviado Ivone Mercado Lima",
    "Pix enviado Helena Zaffari",
    "Pix enviado Luan Barbeiro",
    "Pix enviado Kauane da Silva Pintor",
    "TED Jucimara Mercado",
    "PIX TRANSF MARISA 12/03",
    "MP *CARLOSBARBOSA",
    "SAQUE 24H SUPERMERCADO SOL",
    "PAG BOLETO",
    "MERCADO PAGO",
    "PAGSEGURO INTERNET IP S.A.",
    "KXW PARTICIPACOES",
    "KXW OPERACOES",
    "SEGREDOS DA VO",
    "TRANSF C/C",
    "PAGAMENTO SALARIO",
  ])("leaves %j uncategorized", async (description) => {
    expect(await categorizeRow(description)).toEqual({
      categoryKey: "uncategorized",
      confidence: 0,
    });
  });

  test("returns a weak hint with confidence under the review threshold", async () => {
    expect(await categorizeRow("LOJA AURORA")).toEqual({
      categoryKey: "shopping",
      confidence: 0.45,
    });
  });

  test("sends an ordinary phrase that starts with a brand to Review", async () => {
    expect(await getOutcome("GOL DE PLACA")).toBe("review");
  });

  test("reads the start of a megabyte-long description", async () => {
    expect(await getOutcome(`PADARIA SOL ${"1. ".repeat(350_000)}`)).toBe("food");
  });
});

describe("money in", () => {
  test.each([
    ["SALARIO TECELAR LTDA", "salary"],
    ["CREDITO DE SALARIO SUPERMERCADO SOL", "salary"],
    ["REND PAGO APLIC AUT MAIS", "investment_income"],
    ["CRED JUROS", "investment_income"],
    ["Resgate RDB", "investment_transfer"],
    ["CREDITO EMPRESTIMO PESSOAL", "loan_proceeds"],
    ["PGTO INSS", "benefits"],
    ["Venda de bolos", "business_income"],
    ["CASHBACK", "other_income"],
    ["ESTORNO LOJAS RENNER", "shopping"],
    ["ESTORNO DE JUROS", "fees_interest"],
    ["Pix recebido Supermercado Sol Ltda", "review"],
    ["Pix recebido Carlos Nunes", "review"],
  ])("%j is %s", async (description, expectedOutcome) => {
    expect(await getOutcome(description, { amountCents: 1_000 })).toBe(expectedOutcome);
  });
});

describe("an unknown sign", () => {
  test.each([
    ["Salário", "salary"],
    ["Aluguel", "housing"],
    ["Juros", "fees_interest"],
  ])("gives %j the category %s", async (description, expectedKey) => {
    expect(await getOutcome(description, { isSignUnknown: true })).toBe(expectedKey);
  });
});

describe("metadata", () => {
  test.each([
    [5812, "food"],
    [3501, "travel"],
    [742, "pets"],
    [6011, "review"],
  ])("MCC %i gives an opaque name %s", async (mcc, expectedOutcome) => {
    expect(await getOutcome("KXW", { mcc })).toBe(expectedOutcome);
  });

  test.each([
    ["Restaurante / Lanchonete / Bar", "food"],
    ["VESTUÁRIO", "shopping"],
    ["Escola das crianças", "education"],
    ["Especialidade varejo", "review"],
    ["outros", "review"],
  ])("the label %j gives an opaque name %s", async (sourceCategory, expectedOutcome) => {
    expect(await getOutcome("KXW", { sourceCategory })).toBe(expectedOutcome);
  });

  test("a brand overrides the file's label", async () => {
    expect(await getOutcome("NETFLIX.COM", { sourceCategory: "lazer" })).toBe("subscriptions");
  });

  test("an agreeing MCC raises the confidence", async () => {
    expect(await categorizeRow("LOJA AURORA", { mcc: 5651 })).toEqual({
      categoryKey: "shopping",
      confidence: 0.92,
    });
  });
});
