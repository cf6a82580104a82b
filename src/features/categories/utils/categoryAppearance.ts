import type { AccentName } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { deriveAccent, type IconName } from "@/shared/design";

type Category = Schema<"Category">;
export type CustomIcon = NonNullable<Category["icon"]>;

interface CategoryAppearance {
  icon: IconName;
  accent: AccentName;
}

export const CATEGORY_KINDS = ["expense", "income", "transfer"] as const;

const APPEARANCE_BY_KEY: Record<NonNullable<Category["key"]>, CategoryAppearance> = {
  food: { icon: "silverware-fork-knife", accent: "orange" },
  groceries: { icon: "cart-outline", accent: "green" },
  housing: { icon: "home-outline", accent: "blue" },
  utilities: { icon: "lightning-bolt-outline", accent: "amber" },
  transport: { icon: "car-outline", accent: "violet" },
  health: { icon: "heart-pulse", accent: "teal" },
  education: { icon: "school-outline", accent: "amber" },
  leisure: { icon: "ticket-outline", accent: "violet" },
  travel: { icon: "airplane", accent: "teal" },
  shopping: { icon: "shopping-outline", accent: "pink" },
  subscriptions: { icon: "play-box-outline", accent: "blue" },
  personal_care: { icon: "content-cut", accent: "pink" },
  pets: { icon: "paw-outline", accent: "amber" },
  insurance: { icon: "shield-check-outline", accent: "blue" },
  taxes: { icon: "file-percent-outline", accent: "slate" },
  fees_interest: { icon: "percent-outline", accent: "orange" },
  debt_payments: { icon: "cash-clock", accent: "amber" },
  donations: { icon: "hand-heart-outline", accent: "pink" },
  unitemized_card_bill: { icon: "credit-card-search-outline", accent: "slate" },
  uncategorized: { icon: "help", accent: "slate" },
  salary: { icon: "briefcase-outline", accent: "teal" },
  business_income: { icon: "storefront-outline", accent: "green" },
  investment_income: { icon: "chart-line", accent: "green" },
  benefits: { icon: "hand-coin-outline", accent: "teal" },
  other_income: { icon: "cash-plus", accent: "green" },
  card_payment: { icon: "credit-card-check-outline", accent: "slate" },
  own_transfer: { icon: "swap-horizontal", accent: "slate" },
  investment_transfer: { icon: "piggy-bank-outline", accent: "slate" },
  loan_proceeds: { icon: "bank-transfer-in", accent: "slate" },
};

export const CUSTOM_ICONS: Record<CustomIcon, IconName> = {
  tag: "tag-outline",
  child: "baby-face-outline",
  gift: "gift-outline",
  sport: "run",
  music: "music-note-outline",
  tools: "wrench-outline",
  phone: "cellphone",
  coffee: "coffee-outline",
  church: "church-outline",
  garden: "sprout-outline",
  work: "briefcase-outline",
  savings: "piggy-bank-outline",
};

export function getCategoryAppearance({ id, key, icon }: Category): CategoryAppearance {
  return key
    ? APPEARANCE_BY_KEY[key]
    : { icon: CUSTOM_ICONS[icon ?? "tag"], accent: deriveAccent(id) };
}
