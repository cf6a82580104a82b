import type {
  ProviderAccount,
  ProviderTransaction,
} from "../../src/providers/openFinance/OpenFinanceProvider.ts";
import { hashToken } from "../../src/utils/crypto.ts";
import { addMonths, getMonth } from "../../src/utils/dates.ts";
import { CLIENT_PROFILES, type ClientProfile } from "../seed/clientProfiles.ts";
import { createStatementRows, type SeedRow } from "../seed/statementRows.ts";

const FUTURE_MONTH_COUNT = 12;
const SAMPLE_MONTH_COUNT = 4;

export interface FakeAccount extends Pick<ProviderAccount, "name" | "type"> {
  /** A row appears in the bank's feed on its date. */
  rows: Omit<ProviderTransaction, "externalId" | "status">[];
}

/** Returns accounts with the rows of the profile's statements, followed by a year of future rows. */
export function createProfileAccounts(
  profile: ClientProfile,
  cardIssuer: string,
  today: string,
): { checking: FakeAccount; card: FakeAccount } {
  const past = createStatementRows(profile, today);
  const future = createStatementRows(
    { ...profile, monthCount: FUTURE_MONTH_COUNT + 1, installmentPurchases: [], pixRecipients: [] },
    `${addMonths(getMonth(today), FUTURE_MONTH_COUNT)}-28`,
  );
  const joinRows = (field: keyof typeof past): SeedRow[] => [
    ...past[field],
    ...future[field].filter((row) => row.date > today),
  ];
  return {
    checking: {
      name: `Conta ${profile.bankName}`,
      type: "checking",
      rows: joinRows("checkingRows"),
    },
    card: { name: `Cartão ${cardIssuer}`, type: "credit_card", rows: joinRows("cardRows") },
  };
}

/** Returns a checking account and a card whose amounts depend only on `customerKey`. */
export function createSampleAccounts(
  customerKey: string,
  institution: string,
  today: string,
): FakeAccount[] {
  const salary = 5000 + 10 * parseInt(hashToken(customerKey).slice(0, 2), 16);
  const profile: ClientProfile = {
    ...CLIENT_PROFILES.elisa,
    name: customerKey,
    bankName: institution,
    monthCount: SAMPLE_MONTH_COUNT,
    monthlyEntries: [
      [1, "SALARIO COMERCIAL BOA VISTA", salary],
      [6, "PAGAMENTO ALUGUEL", -0.3 * salary],
    ],
  };
  return Object.values(createProfileAccounts(profile, institution, today));
}
