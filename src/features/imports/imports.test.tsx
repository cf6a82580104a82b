import { screen, userEvent } from "@testing-library/react-native";
import { createImportReview } from "../../../dev/api/resources/imports";
import {
  advanceTime,
  fillField,
  pressButton,
  pressElement,
  renderClientDetail,
} from "../../../test/renderApp";

const IMPORT_ROUTE = "/clients/{clientId}/imports/{importId}";

async function openSourceSheet(parseResult = undefined) {
  const phone = await renderClientDetail(parseResult ? { parseResult } : {});
  await pressButton("Import statement");
  return phone;
}

async function uploadFile(parseResult = undefined) {
  const phone = await openSourceSheet(parseResult);
  await pressButton(/Choose a file/);
  return phone;
}

function createReviewResult(reviewFields) {
  return { status: "review", review: createImportReview(reviewFields) };
}

test("opens the file's month after the confirmation", async () => {
  await uploadFile(createReviewResult({ lastDate: "2026-07-30" }));

  await pressButton("Save 1 transaction");

  expect(await screen.findByRole("button", { name: /July 2026/ })).toBeOnTheScreen();
});

test("undoes an import from the toast", async () => {
  const { api } = await uploadFile();
  await pressButton("Save 1 transaction");

  await pressButton("Undo");

  expect(api.state.imports).toEqual([]);
});

test("excludes a row", async () => {
  const { api } = await uploadFile();

  await pressElement("checkbox", "Include iFood");

  expect(api.state.importRows[0].isSelected).toBe(false);
});

test.each([
  [10_000, /Matches the total/],
  [9000, /differ from it by R\$ 10,00/],
])("compares rows that sum to %i with a total of 10000", async (actualCents, expectedText) => {
  await uploadFile(
    createReviewResult({ totalCheck: { kind: "total", expectedCents: 10_000, actualCents } }),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("explains a file with no rows", async () => {
  await uploadFile({ status: "failed", error: "no_transactions" });

  expect(await screen.findByText("No transactions found")).toBeOnTheScreen();
});

test("refuses a file over 10 MB without uploading it", async () => {
  const { api, services } = await openSourceSheet();
  services.filePicker.pickDocument.mockResolvedValue({
    name: "large.pdf",
    content: { size: 10 * 1024 * 1024 + 1 },
  });

  await pressButton(/Choose a file/);

  expect(await screen.findByText(/This file is over 10 MB/)).toBeOnTheScreen();
  expect(api.state.imports).toEqual([]);
});

test("opens the file picker when the camera is denied", async () => {
  const { services } = await openSourceSheet();
  services.filePicker.requestCameraPermission.mockResolvedValue(false);

  await pressButton(/Take a photo/);

  expect(services.filePicker.pickDocument).toHaveBeenCalled();
  expect(services.filePicker.takePhoto).not.toHaveBeenCalled();
});

test("retries a locked PDF with the typed password", async () => {
  const { api } = await uploadFile({ status: "failed", error: "password_required" });

  await fillField("PDF password", "990123");
  await pressButton("Read file");

  expect(api.findRequests(`post ${IMPORT_ROUTE}/retry`)[0].body).toEqual({ password: "990123" });
});

test("retries a file that states no year with a month", async () => {
  const { api } = await uploadFile({ status: "failed", error: "year_missing" });

  await pressButton("Read file");

  expect(api.findRequests(`post ${IMPORT_ROUTE}/retry`)[0].body).toEqual({ lastMonth: "2026-10" });
});

test("retries ambiguous columns with the chosen mapping", async () => {
  const { api } = await uploadFile({
    status: "failed",
    error: "mapping_required",
    tablePreview: [["01/10/2026", "Padaria", "1,00", "2,00"]],
  });

  for (const [name, columnIndex] of Object.entries({ Date: 0, Description: 1, Amount: 3 })) {
    await userEvent.press((await screen.findAllByRole("radio", { name }))[columnIndex]);
  }
  await pressButton("Read file");

  expect(api.findRequests(`post ${IMPORT_ROUTE}/retry`)[0].body).toEqual({
    columnMapping: { date: 0, description: 1, amount: 3 },
  });
});

test("keeps showing progress after the user leaves the screen", async () => {
  await uploadFile({ status: "parsing" });

  await pressButton("Tell me when it is ready");

  expect(await screen.findByRole("tab", { name: "Overview" })).toBeOnTheScreen();
  expect(screen.getByText("Reading extrato.csv")).toBeOnTheScreen();
});

test("offers to open an import that finished on another screen", async () => {
  const { api } = await uploadFile({ status: "parsing" });
  await pressButton("Tell me when it is ready");
  Object.assign(api.state.imports[0], createReviewResult());
  await advanceTime(1000);

  await pressButton("Open");

  expect(await screen.findByText("Review import")).toBeOnTheScreen();
});
