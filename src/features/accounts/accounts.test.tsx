import { screen } from "@testing-library/react-native";
import { createAccount } from "../../../dev/api/resources/accounts";
import { fillField, pressButton, pressElement, renderClientDetail } from "../../../test/renderApp";

test("shows a balance with its date", async () => {
  await renderClientDetail(
    { accounts: [createAccount({ balanceCents: 154_021, balanceDate: "2026-10-27" })] },
    "Banks",
  );

  expect(await screen.findByRole("button", { name: /Itaú/ })).toHaveTextContent(
    /R\$ 1\.540,21Checkingon 27 Oct 2026/,
  );
});

test("adds an account", async () => {
  const { api } = await renderClientDetail({}, "Banks");
  await pressButton("Add account");

  await pressElement("radio", /Credit card/);
  await fillField("Name", "Nubank");
  await pressButton("Save");

  expect(api.state.accounts).toMatchObject([{ name: "Nubank", type: "credit_card" }]);
});

test("says how many transactions a deletion removes", async () => {
  await renderClientDetail({ accounts: [createAccount({ transactionCount: 42 })] }, "Banks");
  await pressButton(/Itaú/);

  await pressButton("Delete account");

  expect(await screen.findByText(/Its 42 transactions are deleted too/)).toBeOnTheScreen();
});
