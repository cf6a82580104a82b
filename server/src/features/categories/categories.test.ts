import { expect } from "vitest";
import { getCategoryId } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

async function getFoodName(educator, language) {
  return (await educator.get("/categories").set("Accept-Language", language)).body.items.find(
    ({ key }) => key === "food",
  ).name;
}

test("translates default names", async ({ educator }) => {
  expect([await getFoodName(educator, "en"), await getFoodName(educator, "pt-BR")]).toEqual([
    "Food",
    "Alimentação",
  ]);
});

test("shows a new name in every language", async ({ educator }) => {
  await educator.patch(`/categories/${await getCategoryId(educator, "food")}`, {
    name: "Comer fora",
  });

  expect([await getFoodName(educator, "en"), await getFoodName(educator, "pt-BR")]).toEqual([
    "Comer fora",
    "Comer fora",
  ]);
});

test("adds a category with no key", async ({ educator }) => {
  const response = await educator.post("/categories", {
    name: "Filhos",
    kind: "expense",
    icon: "child",
  });

  expect(response.body).toMatchObject({ key: null, name: "Filhos", icon: "child" });
});

test("rejects a repeated name", async ({ educator }) => {
  expect(
    (await educator.post("/categories", { name: "FOOD", kind: "expense" })).body.fieldErrors,
  ).toEqual({ name: "already_exists" });
});

test.for([
  ["pets", 200],
  ["uncategorized", 409],
])("answers archiving %s with %i", async ([key, expectedStatus], { educator }) => {
  const response = await educator.patch(`/categories/${await getCategoryId(educator, key)}`, {
    isArchived: true,
  });

  expect(response.status).toBe(expectedStatus);
});
