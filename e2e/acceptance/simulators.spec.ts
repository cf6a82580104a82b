import { fillField, findText, signIn, tapButton, tapTab } from "../appActions";
import { expect, test } from "../fixtures";

test("check 10: 1.000 plus 100 a month at 1% a month for 12 months gives R$ 2.395,08", async ({
  page,
  educator,
}) => {
  await signIn(page, educator);
  await tapTab(page, "More");
  await tapButton(page, /^Investment/);

  await fillField(page, "Initial amount", "1000");
  await fillField(page, "Monthly deposit", "100");
  await tapButton(page, /^Interest rate: % a year/);
  await fillField(page, "Interest rate", "1");
  await fillField(page, "Term", "12");

  await expect(findText(page, "R$ 2.395,08").first()).toBeVisible();
});
