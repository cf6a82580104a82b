// Arranges coaching data over HTTP. Dates come from the server, so tests pass in any time zone.

export async function getToday(educator) {
  return (await educator.callApi("GET", "/home")).today;
}

export async function findCategoryId(educator, categoryKey: string) {
  const { items } = await educator.callApi("GET", "/categories");
  return items.find(({ key }) => key === categoryKey).id;
}

export function createTransaction(educator, client, fields) {
  return educator.callApi("POST", `/clients/${client.id}/transactions`, fields);
}

/** A salary and `transactionCount - 1` expenses, all in October 2025. */
export async function createOctoberTransactions(educator, client, transactionCount: number) {
  const descriptions = ["IFOOD", "SUPERMERCADO IPE", "UBER TRIP"];
  await createTransaction(educator, client, {
    date: "2025-10-01",
    description: "SALARIO",
    amountCents: 650_000,
  });
  for (let day = 2; day <= transactionCount; day++) {
    await createTransaction(educator, client, {
      date: `2025-10-${String(day).padStart(2, "0")}`,
      description: descriptions[day % descriptions.length],
      amountCents: -5000 - 100 * day,
    });
  }
}
