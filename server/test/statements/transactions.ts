import type { StatementAccountType } from "../../src/statements/types.ts";
import { createPdf, type PageText } from "./fileBuilders.ts";
import type { ExpectedRow } from "./fixtures.ts";

/** An invented transaction, with its values in the spellings that layouts print. */
export interface Transaction {
  date: string;
  amountCents: number;
  name: string;
  operation: string;
  /** "03/10", or "" for a single payment. */
  installment: string;
  isDebit: boolean;
  startsDay: boolean;
  endsDay: boolean;
  day: string;
  monthName: string;
  dayMonth: string;
  fullDate: string;
  signed: string;
  unsigned: string;
  inverted: string;
  balance: string;
  balanceCents: number;
}

export interface Layout {
  name: string;
  accountType: StatementAccountType;
  expectedRows: ExpectedRow[];
  createFile(): Buffer | Promise<Buffer>;
  /** Set for a PDF. */
  layOutPages?(): PageText[][];
}

/** Functions that place transactions on pages, by the trait that each one shows. */
type PageLayouts = Record<string, (rows: Transaction[]) => PageText[][]>;

type TransactionTuple = [
  date: string,
  cents: number,
  name: string,
  operation?: string,
  installment?: string,
];
type Renderers = Record<string, (rows: Transaction[]) => Buffer | Promise<Buffer>>;

const OPENING_CENTS = 31_540;

export function formatCents(cents: number, locale = "pt-BR"): string {
  return (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
}

/** Formats as "1.200,00 D". */
export function formatWithSuffix(cents: number, debitSuffix = " D", creditSuffix = " C"): string {
  return formatCents(Math.abs(cents)) + (cents < 0 ? debitSuffix : creditSuffix);
}

/** Formats as "-R$ 1.200,00". */
export function formatCurrency(cents: number): string {
  return `${cents < 0 ? "-" : ""}R$ ${formatCents(Math.abs(cents))}`;
}

function createTransactions(tuples: TransactionTuple[]): Transaction[] {
  let balanceCents = OPENING_CENTS;
  return tuples.map(([date, amountCents, name, operation = "", installment = ""], index) => {
    const [year, month, day] = date.split("-");
    balanceCents += amountCents;
    return {
      date,
      amountCents,
      name,
      operation,
      installment,
      day,
      balanceCents,
      isDebit: amountCents < 0,
      startsDay: tuples[index - 1]?.[0] !== date,
      endsDay: tuples[index + 1]?.[0] !== date,
      monthName: new Date(date).toLocaleString("pt-BR", { month: "long", timeZone: "UTC" }),
      dayMonth: `${day}/${month}`,
      fullDate: `${day}/${month}/${year}`,
      signed: formatCents(amountCents),
      unsigned: formatCents(Math.abs(amountCents)),
      inverted: formatCents(-amountCents),
      balance: formatCents(balanceCents),
    };
  });
}

/** Opens at 315,40 and closes at 3.215,14, with 5.438,37 in and 2.538,63 out. */
export const ACCOUNT_TRANSACTIONS = createTransactions([
  ["2026-03-02", -45_000, "Helena Prado Lins", "Pix enviado"],
  ["2026-03-05", 523_810, "Metalurgica Sol Ltda", "TED recebida"],
  ["2026-03-05", -135_000, "Imobiliaria Ponte Alta", "Pagamento de boleto"],
  ["2026-03-05", -850, "Padaria Bom Grao", "Compra no débito"],
  ["2026-03-05", -850, "Padaria Bom Grao", "Compra no débito"],
  ["2026-03-09", -21_377, "Total Atacado", "Compra no débito"],
  ["2026-03-11", -2_390, "99 Tecnologia", "Compra no débito"],
  ["2026-03-16", -7_990, "Saldo Certo Modas", "Compra no débito"],
  ["2026-03-16", 12_000, "Caio Nunes Rocha", "Pix recebido"],
  ["2026-03-20", 7_990, "Saldo Certo Modas", "Estorno"],
  ["2026-03-24", -18_406, "Luz do Vale", "Débito automático"],
  ["2026-03-27", -22_000, "Posto 7 de Setembro", "Compra no débito"],
  ["2026-03-31", 37, "Conta remunerada", "Rendimento"],
]);

/** Totals 2.149,29, closes on 2027-01-08 and is due on 2027-01-15. */
export const CARD_TRANSACTIONS = createTransactions([
  ["2026-06-18", -15_990, "MOVEIS JATOBA", "", "07/10"],
  ["2026-10-27", -8_333, "OTICA VISTA BOA", "", "03/06"],
  ["2026-12-09", -23_145, "SUPERMERCADO ARARA"],
  ["2026-12-12", -12_900, "LOJA FIO DE OURO"],
  ["2026-12-15", 187_022, "PAGAMENTO DE FATURA"],
  ["2026-12-19", -1_200, "CAFE DO LARGO"],
  ["2026-12-19", -1_200, "CAFE DO LARGO"],
  ["2026-12-22", 12_900, "ESTORNO LOJA FIO DE OURO"],
  ["2026-12-28", -138_000, "POUSADA MAR AZUL"],
  ["2026-12-31", -2_781, "99 APP"],
  ["2027-01-03", -9_990, "TOTAL PASS"],
  ["2027-01-06", -14_290, "DROGARIA SAO BENTO", "", "01/02"],
]);

/** Opens at 315,40, is overdrawn twice and closes at 1.710,44, with 4.480,12 in and 3.085,08 out. */
export const OVERDRAFT_TRANSACTIONS = createTransactions([
  ["2026-08-03", -6_240, "MERCADO DIA A DIA", "Compra no débito"],
  ["2026-08-03", -98_000, "COND ED PRIMAVERA", "Pagamento de boleto"],
  ["2026-08-05", 185_000, "TECELAGEM NORTE SA", "TED recebida"],
  ["2026-08-05", -520, "VIACAO 1 DE MAIO", "Compra no débito"],
  ["2026-08-05", -520, "VIACAO 1 DE MAIO", "Compra no débito"],
  ["2026-08-10", -142_377, "CARTAO FINAL 4471", "Pagamento de fatura"],
  ["2026-08-12", -3_490, "PACOTE SERVICOS", "Tarifa"],
  ["2026-08-12", 13_000, "Marco Aurelio Dias", "Pix recebido"],
  ["2026-08-20", 250_000, "TECELAGEM NORTE SA", "TED recebida"],
  ["2026-08-20", -50_000, "Nair Teles Campos", "Pix enviado"],
  ["2026-08-25", -5_990, "FIBRA NET", "Débito automático"],
  ["2026-08-31", -1_371, "LIMITE DA CONTA", "Juros"],
  ["2026-08-31", 12, "APLIC AUTOMATICA", "Rendimento"],
]);

/**
 * Has 1.967,38 of charges and a refund of 74,90, and so totals 1.892,48. It is due on 2026-10-10.
 * `operation` is the row's kind. Each layout words the payment of 1.204,77 in its own way.
 */
export const FOREIGN_CARD_TRANSACTIONS = createTransactions([
  ["2025-12-14", -21_990, "ELETRO CAMPOS", "installment", "10/12"],
  ["2026-07-22", -6_650, "CALCADOS PE LEVE", "installment", "03/04"],
  ["2026-09-04", -7_490, "BAZAR 25 DE MARCO", "purchase"],
  ["2026-09-08", -1_850, "LANCHES DO TIO", "purchase"],
  ["2026-09-08", -1_850, "LANCHES DO TIO", "purchase"],
  ["2026-09-10", 120_477, "", "payment"],
  ["2026-09-13", 7_490, "BAZAR 25 DE MARCO", "refund"],
  ["2026-09-17", -112_000, "CLINICA BEM ESTAR", "purchase"],
  ["2026-09-21", -11_000, "CLOUDNOTES INC", "foreign"],
  ["2026-09-21", -385, "IOF", "tax"],
  ["2026-09-26", -31_033, "ATACADO BOM PRECO", "purchase"],
  ["2026-09-30", -2_490, "ANUIDADE", "purchase"],
]);

/** Formats as "1.200,00-". */
export function formatTrailingMinus(cents: number): string {
  return formatWithSuffix(cents, "-", "");
}

/** Formats as "05 mar". */
export function formatShortDate({ day, monthName }: Transaction, separator = " "): string {
  return day + separator + monthName.slice(0, 3);
}

export function formatDayBalance(rows: Transaction[], { date }: Transaction): string {
  return formatCurrency(rows.findLast((row) => row.date === date)?.balanceCents ?? 0);
}

export function filterByOperation(rows: Transaction[], ...operations: string[]): Transaction[] {
  return rows.filter((row) => operations.includes(row.operation));
}

function getDefaultTransactions(accountType: StatementAccountType): Transaction[] {
  return accountType === "credit_card" ? CARD_TRANSACTIONS : ACCOUNT_TRANSACTIONS;
}

export function defineLayouts(
  accountType: StatementAccountType,
  renderers: Renderers,
  rows = getDefaultTransactions(accountType),
): Layout[] {
  return Object.entries(renderers).map(([name, renderFile]) => ({
    name,
    accountType,
    expectedRows: rows.map(({ date, amountCents, name }) => ({
      date,
      amountCents,
      descriptionContains: name,
    })),
    createFile: () => renderFile(rows),
  }));
}

export function definePdfLayouts(
  accountType: StatementAccountType,
  pages: PageLayouts,
  transactions = getDefaultTransactions(accountType),
): Layout[] {
  return Object.entries(pages).flatMap(([name, layOutPages]) =>
    defineLayouts(
      accountType,
      { [`PDF with ${name}`]: (rows) => createPdf(layOutPages(rows)) },
      transactions,
    ).map((layout) => ({ ...layout, layOutPages: () => layOutPages(transactions) })),
  );
}
