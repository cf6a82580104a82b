import type { Categorization } from "../../categorization/index.ts";
import { normalizeText } from "../../utils/text.ts";
import { listUnpairedRows, pairRows } from "./pairRows.ts";
import type { TransferRow } from "./transferRow.ts";

const MAX_PAIR_DISTANCE_DAYS = 3;
/** Banks cut names at 20 characters or more; a shorter prefix of the client's name may be a relative's. */
const MIN_TRUNCATED_NAME_LENGTH = 20;
/** After the client's name, one of these words names a relative. */
const GENERATION_SUFFIX_PATTERN = /^ (filh[oa]|net[oa]|sobrinh[oa]|junior|jr)\b/;
const CERTAIN_MATCH: Categorization = { categoryKey: "own_transfer", confidence: 0.95 };
const UNCERTAIN_MATCH: Categorization = { categoryKey: "own_transfer", confidence: 0.5 };

function isSameName(name: string, fullName: string): boolean {
  return (
    name === fullName || (name.length >= MIN_TRUNCATED_NAME_LENGTH && fullName.startsWith(name))
  );
}

function isClientName(name: string | null, clientName: string): boolean {
  return name !== null && clientName.includes(" ") && isSameName(name, clientName);
}

/** Either name may be truncated, and to any length when it is the client's. */
function areNamesCompatible(a: string, b: string, clientName: string): boolean {
  const [shorterName, longerName] = a.length < b.length ? [a, b] : [b, a];
  return (
    isSameName(shorterName, longerName) ||
    (longerName.startsWith(shorterName) &&
      !GENERATION_SUFFIX_PATTERN.test(longerName.slice(clientName.length)) &&
      clientName.startsWith(shorterName))
  );
}

/** Categorizes, by transaction id, the transfers between the client's own accounts. */
export function matchOwnTransfers(
  rows: TransferRow[],
  clientFullName: string,
): Map<string, Categorization> {
  const clientName = normalizeText(clientFullName);
  const transfers = rows.filter((row) => row.operation === "transfer");

  function pairTransfers(candidates: TransferRow[]): TransferRow[] {
    const pairs = pairRows(
      { rows: candidates.filter((row) => row.amountCents < 0), getKey: (row) => -row.amountCents },
      { rows: candidates.filter((row) => row.amountCents > 0), getKey: (row) => row.amountCents },
      {
        maxDayDistance: MAX_PAIR_DISTANCE_DAYS,
        // A row with no name never pairs with one that names someone other than the client.
        canPair: (debit, credit) =>
          debit.accountId !== credit.accountId &&
          areNamesCompatible(
            debit.counterpartyName ?? clientName,
            credit.counterpartyName ?? clientName,
            clientName,
          ),
      },
    );
    return [...pairs].flat();
  }

  const candidates = transfers.filter((row) => row.accountId !== null);
  const namedPairRows = pairTransfers(candidates.filter((row) => row.counterpartyName !== null));
  const unnamedPairRows = pairTransfers(listUnpairedRows(candidates, namedPairRows));
  const clientNamedRows = transfers.filter((row) => isClientName(row.counterpartyName, clientName));

  const matches = new Map<string, Categorization>();
  for (const row of unnamedPairRows) matches.set(row.id, UNCERTAIN_MATCH);
  for (const row of [...namedPairRows, ...clientNamedRows]) matches.set(row.id, CERTAIN_MATCH);
  return matches;
}
