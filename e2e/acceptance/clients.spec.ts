import { fillField, findText, signIn, tapButton, tapTab } from "../appActions";
import { expect, test } from "../fixtures";

test("check 1: a new educator sees the empty state and adds a pending client", async ({
  page,
  educator,
}) => {
  await signIn(page, educator);
  await tapTab(page, "Clients");
  await expect(findText(page, "No clients yet – add your first")).toBeVisible();

  await tapButton(page, "Add client");
  await fillField(page, "Name", "Ana Teste");
  await fillField(page, "E-mail", "ana.teste@example.com");
  await fillField(page, "Phone (optional)", "11987654321");
  await tapButton(page, "Add and send invite");

  await expect(page.getByRole("button", { name: /Ana Teste/ })).toContainText("Invite pending");
});
