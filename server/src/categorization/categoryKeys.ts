export const CATEGORY_KINDS = ["expense", "income", "transfer"] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export const KIND_BY_CATEGORY_KEY = {
  food: "expense",
  groceries: "expense",
  housing: "expense",
  utilities: "expense",
  transport: "expense",
  health: "expense",
  education: "expense",
  leisure: "expense",
  travel: "expense",
  shopping: "expense",
  subscriptions: "expense",
  personal_care: "expense",
  pets: "expense",
  insurance: "expense",
  taxes: "expense",
  fees_interest: "expense",
  debt_payments: "expense",
  donations: "expense",
  unitemized_card_bill: "expense",
  uncategorized: "expense",
  salary: "income",
  business_income: "income",
  investment_income: "income",
  benefits: "income",
  other_income: "income",
  card_payment: "transfer",
  own_transfer: "transfer",
  investment_transfer: "transfer",
  loan_proceeds: "transfer",
} as const satisfies Record<string, CategoryKind>;

export type CategoryKey = keyof typeof KIND_BY_CATEGORY_KEY;

export const CATEGORY_KEYS = Object.keys(KIND_BY_CATEGORY_KEY) as [CategoryKey, ...CategoryKey[]];
