import { expect, test } from "vitest";
import { KIND_BY_CATEGORY_KEY } from "./categoryKeys.ts";
import bankOperations from "./lexicon/bankOperations.json" with { type: "json" };
import gateways from "./lexicon/gateways.json" with { type: "json" };
import { matchMerchant } from "./matchMerchant.ts";
import { splitDescriptor } from "./splitDescriptor.ts";
import { listTerms } from "./terms.ts";
import { compactText, GIVEN_NAMES, SURNAMES } from "./words.ts";

test("every term, printed alone, matches its own category", () => {
  const unreachableTerms = listTerms().filter(
    ({ text, categoryKey }) => matchMerchant(splitDescriptor(text))?.categoryKey !== categoryKey,
  );
  expect(unreachableTerms.map((term) => term.text)).toEqual([]);
});

test("a brand that is also a person's name is listed as ambiguous", () => {
  const personNames = listTerms()
    .filter(({ tier }) => tier.isBrand && !tier.isAmbiguous)
    .map((term) => compactText(term.text))
    .filter((spelling) => GIVEN_NAMES.has(spelling) || SURNAMES.has(spelling));
  expect(personNames).toEqual([]);
});

test("rules and marketplaces name only existing category keys", () => {
  const keys = [
    ...bankOperations.flatMap((rule) => [rule.debitKey, rule.creditKey, ...(rule.yieldsTo ?? [])]),
    ...gateways.marketplaces.flatMap((marketplace) => marketplace.sellerCategoryKeys),
  ];
  expect(keys.filter((key) => key !== undefined && !(key in KIND_BY_CATEGORY_KEY))).toEqual([]);
});
