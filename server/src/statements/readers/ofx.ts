import {
  createLine,
  joinText,
  type SourceDocument,
  type SourceLine,
  UNREADABLE_DATE,
} from "../sourceDocument.ts";
import { StatementError } from "../StatementError.ts";
import type { StatementAccountType } from "../types.ts";
import { parseCents } from "../values/amounts.ts";
import { formatFullDate, getLatestDate, parseDate } from "../values/dates.ts";

const ENTITIES: Record<string, string> = {
  amp: "&",
  lt: "<",
  gt: ">",
  quot: '"',
  apos: "'",
  nbsp: " ",
};
const DEBIT_TYPE = /^(DEBIT|PAYMENT|FEE|SRVCHG|ATM|POS|CHECK|CASH|DIRECTDEBIT)$/i;

// Banks mix closed, unclosed and empty tags, which a tree parser rejects. Every value needed here
// is a leaf, so each is read up to the next tag.
function readTag(text: string, tag: string): string {
  const [, characterData, value = ""] =
    new RegExp(`<${tag}>\\s*(?:<!\\[CDATA\\[(.*?)]]>|([^<]*))`, "i").exec(text) ?? [];
  return (characterData ?? value)
    .replace(/&(\w+);/g, (entity, name: string) => ENTITIES[name] ?? entity)
    .replace(/&#(\d+|x[\da-f]+);/gi, (_, code: string) => String.fromCharCode(Number(`0${code}`)))
    .trim();
}

/** OFX has no grouping, so the last mark is decimal whichever it is. */
function readAmount(text: string, tag: string): string {
  return readTag(text, tag).replace(
    /[.,](\d+)$/,
    (_, decimals: string) => `,${decimals.padEnd(4, "0")}`,
  );
}

function readDate(text: string, tag: string): string {
  return readTag(text, tag).replace(/^(\d{8}).*/, "$1");
}

function readTransaction(block: string, isSigned: boolean): SourceLine {
  const [name, memo] = [readTag(block, "NAME"), readTag(block, "MEMO")];
  const description = memo.includes(name)
    ? memo
    : joinText([name, name.includes(memo) ? "" : memo]);
  const date = readDate(block, "DTPOSTED") || readDate(block, "DTUSER") || UNREADABLE_DATE;
  const direction = DEBIT_TYPE.test(readTag(block, "TRNTYPE")) ? "D" : "C";
  return {
    ...createLine("data", joinText([date, description, readTag(block, "TRNAMT")])),
    date,
    description,
    amount: readAmount(block, "TRNAMT"),
    direction: isSigned ? "" : direction,
    mcc: readTag(block, "SIC"),
  };
}

function readAccountType(text: string): StatementAccountType {
  const type = readTag(text, "ACCTTYPE").toUpperCase();
  if (/<CCSTMTRS>/i.test(text) || type.startsWith("CREDIT")) return "credit_card";
  return type === "SAVINGS" ? "savings" : "checking";
}

export function readOfx(text: string): SourceDocument {
  if (!/<\/(OFX|BANKTRANLIST)>/i.test(text))
    throw new StatementError("corrupt_file", "OFX ends inside the transaction list");
  const [header = "", ...blocks] = text.split(/<STMTTRN>/i);
  const isSigned = /<TRNAMT>\s*-/i.test(text);
  const currencyWarning = /^(BR.|R\$|)$/i.test(readTag(header, "CURDEF"))
    ? null
    : "foreign_currency";
  const accountNumber = readTag(header, "ACCTID");
  // An import belongs to one account, so the rows of any further one are flagged.
  const lastOwnIndex = blocks.findIndex((block) => {
    const nextStatement = block.split(/<(?:CC)?STMTRS>/i)[1];
    return nextStatement !== undefined && readTag(nextStatement, "ACCTID") !== accountNumber;
  });
  const transactions = blocks.map((block, index): SourceLine => ({
    ...readTransaction(block.split(/<\/(?:STMTTRN|BANKTRANLIST)>/i)[0] ?? "", isSigned),
    warning: lastOwnIndex >= 0 && index > lastOwnIndex ? "other_account" : currencyWarning,
  }));
  const closingDate = formatFullDate(parseDate(readDate(header, "DTEND")));
  const balanceCents = parseCents(readAmount(text, "BALAMT"));
  const balanceDate =
    formatFullDate(parseDate(readDate(text, "DTASOF"))) ??
    getLatestDate(transactions.map((line) => formatFullDate(parseDate(line.date))));
  return {
    fileType: "sheet",
    lines: [
      createLine("note", readTag(header, "ORG")),
      createLine("header", "OFX"),
      ...transactions,
    ],
    metadata: {
      accountType: readAccountType(header),
      accountNumber: accountNumber || null,
      bankCode: Number(readTag(header, "BANKID") || readTag(header, "FID")),
      closingDate: closingDate ?? undefined,
      closingBalance:
        balanceCents === null ? null : { date: balanceDate, amountCents: balanceCents },
    },
  };
}
