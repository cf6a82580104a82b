import { expect, onTestFinished, test, vi } from "vitest";
import { createPurchaseCsv } from "../../test/statements/fileBuilders.ts";
import { readFixture } from "../../test/statements/fixtures.ts";
import { createMutations, getMutationOutcome } from "../../test/statements/mutations.ts";
import { createStatementParser, StatementError } from "./index.ts";

const SMALL_CSV = readFixture("twelve_rows.csv");

function createTestParser(limits) {
  const parser = createStatementParser(limits);
  onTestFinished(() => parser.close());
  return parser;
}

test("gives each concurrent caller its own statement", async () => {
  const parser = createTestParser();

  const statements = await Promise.all(
    [3, 1, 2].map((rowCount) => parser.parseStatement(createPurchaseCsv(rowCount), {})),
  );

  expect(statements.map(({ rows }) => rows.length)).toEqual([3, 1, 2]);
});

test("carries a StatementError and its preview across the process boundary", async () => {
  const result = createTestParser().parseStatement(Buffer.from("05/10/2026;Loja;1,00;7,00"), {});

  await expect(result).rejects.toBeInstanceOf(StatementError);
  await expect(result).rejects.toMatchObject({
    code: "mapping_required",
    tablePreview: [["05/10/2026", "Loja", "1,00", "7,00"]],
  });
});

test("parses a CSV while a photo is being read", async () => {
  const parser = createTestParser();

  const firstResult = await Promise.race([
    parser.parseStatement(readFixture("caixa_statement_photo.jpg"), {}),
    parser.parseStatement(SMALL_CSV, {}),
  ]);

  expect(firstResult.fileType).toBe("sheet");
});

test.each([{ timeoutMs: 1 }, { maxMemoryMegabytes: 60 }])(
  "stops a parse that exceeds %j",
  async (limits) => {
    const result = createTestParser(limits).parseStatement(createPurchaseCsv(50_000), {});

    await expect(result).rejects.toMatchObject({ code: "resource_limit_exceeded" });
  },
);

test("starts a new process after the idle one has stopped", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const parser = createTestParser({ idleTimeoutMs: 1000 });
  await parser.parseStatement(SMALL_CSV, {});
  vi.advanceTimersByTime(1000);

  const { rows } = await parser.parseStatement(SMALL_CSV, {});

  expect(rows).toHaveLength(12);
});

test("rejects a file after close", async () => {
  const parser = createTestParser();
  await parser.close();

  await expect(parser.parseStatement(SMALL_CSV, {})).rejects.toThrow("statement parser is closed");
});

test("answers every damaged fixture with valid rows or a StatementError", async () => {
  const parser = createTestParser();

  const outcomes = await Promise.all(
    createMutations(300, 7).map((mutation) => getMutationOutcome(parser, mutation)),
  );

  expect(outcomes.filter((outcome) => outcome.startsWith("defect"))).toEqual([]);
});
