import type { Categorization } from "../../categorization/index.ts";
import { normalizeText } from "../../utils/text.ts";
import { listUnpairedRows, pairRows } from "./pairRows.ts";
import type { TransferRow } from "./transferRow.ts";

const MAX_PAIR_DISTANCE_DAYS = 3;
/** Banks cut names at 20 characters or more; a shorter prefix of the client's name may be a relative's. */
const MIN_TRUNCATED_NAME_LENGTH = 20;
const CERTAIN_MATCH: Categorization = { categoryKey: "own_transfer", confidence: 0.95 };
const UNCERTAIN_MATCH: Categorization = { categoryKey: "own_transfer", confidence: 0.5 };

function isClientName(name: string | null, clientName: string): boolean {
  if (name === null || !clientName.includes(" ")) return false;
  return (
    name === clientName || (name.length >= MIN_TRUNCATED_NAME_LENGTH && clientName.startsWith(name))
  );
}

/** Either name may be truncated. */
function areNamesCompatible(a: string, b: string): boolean {
  return a.startsWith(b) || b.startsWith(a);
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
