import {
  createCsvFile,
  fillField,
  findText,
  getFixturePath,
  signIn,
  tapButton,
  tapTab,
  uploadStatement,
} from "../appActions";
import { createClient } from "../serverSetup";
import { test } from "./fixtures";

test.beforeEach(async ({ page, t, educator }) => {
  await createClient(educator);
  await signIn(page, educator);
  await tapTab(page, t("clients.title"));
  await tapButton(page, /Ana Teste/);
});

test("import of a protected invoice", async ({ page, t, captureScreen }) => {
  await captureScreen("overview-empty");
  await tapButton(page, t("imports.import"));
  await captureScreen("import-source");
  await tapButton(page, t("common.close"));
  await uploadStatement(page, getFixturePath("c6_invoice_password.pdf"));
  await fillField(page, t("imports.filePassword"), "990123");
  await captureScreen("import-password");
  await tapButton(page, t("imports.readFile"));
  await findText(page, t("imports.review.match.total")).waitFor();
  await captureScreen("import-review");
  await tapButton(page, t("imports.review.options"));
  await captureScreen("import-options");
  await tapButton(page, t("imports.review.addRow"));
  await captureScreen("import-row");
  await tapButton(page, t("common.close"));
  await tapButton(page, new RegExp(t("imports.review.newAccount")));
  await captureScreen("import-account");
});

test("flagged rows", async ({ page, t, captureScreen }) => {
  const createOfxAccount = (accountNumber: string, currency: string, description: string) =>
    `<STMTRS><CURDEF>${currency}<BANKACCTFROM><ACCTID>${accountNumber}</BANKACCTFROM><BANKTRANLIST><STMTTRN><DTPOSTED>20261005<TRNAMT>-42.90<MEMO>${description}</STMTTRN></BANKTRANLIST></STMTRS>`;
  const text = `<OFX>${createOfxAccount("1", "USD", "AMAZON")}${createOfxAccount("2", "BRL", "PADARIA")}</OFX>`;
  await uploadStatement(page, {
    name: "extrato.ofx",
    mimeType: "text/plain",
    buffer: Buffer.from(text),
  });
  await findText(page, t("imports.review.flags.foreign_currency")).waitFor();
  await findText(page, t("imports.review.flags.other_account")).waitFor();
  await captureScreen("import-flagged-rows");
});

test("imports that need attention", async ({ page, t, captureScreen }) => {
  await uploadStatement(page, createCsvFile("Data;Descrição;Valor"));
  await findText(page, t("imports.errors.no_transactions.title")).waitFor();
  await captureScreen("import-failed");
  await tapButton(page, t("common.close"));
  await uploadStatement(page, createCsvFile("Data;Descrição;Valor", "05/10;Padaria;-12,50"));
  await findText(page, t("imports.errors.year_missing.title")).waitFor();
  await captureScreen("import-year");
  await tapButton(page, t("common.close"));
  await uploadStatement(
    page,
    createCsvFile(
      "01/10/2026;Padaria;-12,50;-3,10",
      "02/10/2026;Uber;-24,00;-8,75",
      "03/10/2026;Posto;-90,00;-1,20",
    ),
  );
  await findText(page, t("imports.mapping.column", { number: 1 })).waitFor();
  await captureScreen("import-mapping");
  await tapButton(page, t("common.close"));
  await uploadStatement(
    page,
    createCsvFile(
      "Data;Descrição;Valor",
      "01/10/2026;SALARIO CONSTRUTORA;1.234.567,89",
      "02/10/2026;PAGAMENTO CONDOMINIO RESIDENCIAL JARDIM DAS ACACIAS;-2.469.135,78",
    ),
  );
  await tapButton(page, t("imports.review.save", { count: 2 }));
  await captureScreen("overview-large-amounts");
  await tapButton(page, t("common.moreOptions"));
  await tapButton(page, t("imports.history.title"));
  await captureScreen("import-history");
});
