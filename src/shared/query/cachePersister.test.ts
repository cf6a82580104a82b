import { serializeCache } from "./cachePersister";

function createQuery(name, dataUpdatedAt, dataLength) {
  return { queryKey: [name], state: { dataUpdatedAt, data: "x".repeat(dataLength) } };
}

function listStoredNames(queries, maxLength) {
  return JSON.parse(
    serializeCache({ clientState: { queries } }, maxLength),
  ).clientState.queries.map(({ queryKey }) => queryKey[0]);
}

test("evicts the oldest queries", () => {
  const queries = [
    createQuery("oldest", 1, 1000),
    createQuery("newest", 3, 1000),
    createQuery("middle", 2, 1000),
  ];

  expect(listStoredNames(queries, 2500)).toEqual(["newest", "middle"]);
});

test("skips a query that alone exceeds the bound", () => {
  expect(
    listStoredNames([createQuery("small", 1, 10), createQuery("large", 2, 5000)], 2500),
  ).toEqual(["small"]);
});
