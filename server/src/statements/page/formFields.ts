import { normalizeText } from "../../utils/text.ts";
import { joinText } from "../sourceDocument.ts";
import { isMoney } from "../values/amounts.ts";
import { findDates, isDate } from "../values/dates.ts";
import { hasWord, isSummaryLabel } from "../vocabulary.ts";
import { createHeaderCells } from "./cellRoles.ts";
import { getTexts, isValue, measureOverlap, type TextBox, type TextRow } from "./textBoxes.ts";

const FORM_LABEL =
  /^(com |data d[eo] )?(vencimento|vence em|emissao|fechamento|processamento)|^(o )?(valor|total) .*fatura|\blimite\b/;
/** Labels of a payment slip, which look like a table header. */
const PAYMENT_SLIP_LABEL = /(valor|data) (do )?(documento|processamento)|nosso numero|uso do banco/;

export function isPaymentSlipRow(row: TextRow): boolean {
  const text = normalizeText(joinText(getTexts(row)));
  return PAYMENT_SLIP_LABEL.test(text) && !/descri|historico|lancamento/.test(text);
}

/** Reads a form, whose values stand under their labels, as one "label value" text per value. */
export function readFormFields(row: TextRow, labels: TextRow | undefined): string[] | null {
  if (!labels || !row.some(isValue) || labels.some(isValue)) return null;
  // "Vence em 10 de outubro" already has its value.
  if (labels.length === 1 && isDate(row[0].text) && findDates(labels[0].text).length > 0)
    return null;
  const findLabel = (cell: TextBox): string =>
    labels.find((label) => measureOverlap(label, cell) > 0)?.text ?? "";
  const readField = (cell: TextBox): string => joinText([findLabel(cell), cell.text]);
  if (isPaymentSlipRow(labels)) return row.map(readField);
  if (createHeaderCells(labels).some(({ role }) => role === "description")) return null;

  // A row with a description of its own may merely follow a heading or a wrapped line.
  const values = row.filter(isValue);
  const hasDescription = row.some((cell) => !isValue(cell) && hasWord(cell.text));
  if (labels.length < values.length || (hasDescription && !values.every(findLabel))) return null;
  const isForm = (hasDescription ? values.slice(0, 1) : values)
    .map((cell) => normalizeText(readField(cell)))
    .some((field) => FORM_LABEL.test(field) || isSummaryLabel(field));
  return isForm ? row.map(readField) : null;
}

/** Splits a row of several "label: amount" pairs into one text per pair. */
export function readInlineFields(row: TextRow): string[] | null {
  const fields = row.flatMap(({ text }, index) => {
    const value = row[index + 1]?.text ?? "";
    return text.endsWith(":") && isMoney(value) ? `${text} ${value}` : [];
  });
  return fields.length > 1 && !isDate(row[0].text) ? fields : null;
}
