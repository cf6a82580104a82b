import { createHash } from "node:crypto";
import { assertWithinLimit } from "../limits.ts";
import { cleanText, type SourceDocument } from "../sourceDocument.ts";
import { StatementError } from "../StatementError.ts";
import {
  type ParseOptions,
  type Statement,
  STATEMENT_WARNINGS,
  type StatementWarning,
} from "../types.ts";
import { FOREIGN_CURRENCY_TITLE } from "../vocabulary.ts";
import { detectAccountType } from "./accountType.ts";
import { classifyLines } from "./entries.ts";
import { findAccountNumber, findInstitution } from "./metadata.ts";
import { selectReading } from "./selectReading.ts";
import { MAX_UNREAD_LINE_COUNT } from "./unreadLines.ts";
import { createDateResolver } from "./years.ts";

/** Turns the lines of any format into a statement. */
export function interpretDocument(document: SourceDocument, options: ParseOptions): Statement {
  const { fileType, lines, metadata } = document;
  const classified = classifyLines(lines);
  const { entries, notes } = classified;
  if (!entries[0]) throw new StatementError("no_transactions", "no line has a date and an amount");
  assertWithinLimit("too_many_rows", entries.length);

  const { headerText } = entries[0];
  const accountType =
    metadata?.accountType ?? detectAccountType(classified, headerText, options.accountType);
  const isCard = accountType === "credit_card";
  // On a card invoice, such a title heads only the foreign values of its purchases.
  if (!isCard && notes.some((note) => FOREIGN_CURRENCY_TITLE.test(note))) {
    for (const { line } of entries) line.warning ??= "foreign_currency";
  }
  const resolveDate = createDateResolver(classified, isCard, {
    savedDate: metadata?.savedDate,
    lastMonth: options.lastMonth,
  });
  const { rows, summary, hasSigns, unreadLines } = selectReading({
    ...classified,
    document,
    resolveDate,
    isCard,
  });
  const isMismatch = summary.totalCheck?.expectedCents !== summary.totalCheck?.actualCents;
  // Unsigned rows get their signs later, so a difference at this stage means nothing.
  if (isMismatch && !hasSigns) summary.totalCheck = null;
  const activeWarnings: Record<StatementWarning, boolean> = {
    total_mismatch: isMismatch && hasSigns,
    unread_lines: unreadLines.length > 0,
    unsigned_amounts: !hasSigns,
    ocr_used: document.isOcr ?? false,
  };
  const institution = findInstitution(notes, metadata?.bankCode);
  return {
    fileType,
    accountType,
    institution,
    accountNumber: metadata?.accountNumber ?? findAccountNumber(notes, isCard),
    layoutKey: createHash("sha256")
      .update([fileType, institution, headerText].join("|"))
      .digest("hex")
      .slice(0, 16),
    rows,
    ...summary,
    warnings: STATEMENT_WARNINGS.filter((warning) => activeWarnings[warning]),
    unreadLines: unreadLines.slice(0, MAX_UNREAD_LINE_COUNT).map(cleanText),
  };
}
