import fc from "fast-check";
import type { StatementParser } from "../../src/statements/statementParser.ts";
import { StatementError } from "../../src/statements/StatementError.ts";
import type { StatementRow } from "../../src/statements/types.ts";
import { listFixtures, readExpectedStatement, readFixture } from "./fixtures.ts";

export interface Mutation {
  fileName: string;
  /** Each edit replaces `removedCount` bytes at `offset`, modulo the length, with `inserted`. */
  edits: { offset: number; removedCount: number; inserted: Uint8Array }[];
}

const TOKENS = [
  '"',
  ";",
  ",",
  "\n",
  "\t",
  "-",
  "<",
  "\0",
  "00/00/0000",
  "9".repeat(20),
  "<STMTTRN>",
];
const TRUNCATION_COUNT = 2 ** 30;

/** Returns seeded mutations of every fixture except the photos, whose OCR takes seconds. */
export function createMutations(mutationCount: number, seed: number): Mutation[] {
  const edit = fc.record({
    offset: fc.nat(),
    removedCount: fc.constantFrom(0, 0, 1, 1, 1, 4, 20, 200, TRUNCATION_COUNT),
    inserted: fc.oneof(
      fc.uint8Array({ maxLength: 2 }),
      fc.constantFrom(...TOKENS).map((token) => Buffer.from(token)),
    ),
  });
  const mutation = fc.record({
    fileName: fc.constantFrom(...listFixtures().filter((fileName) => !fileName.endsWith(".jpg"))),
    edits: fc.array(edit, { minLength: 1, maxLength: 3 }),
  });
  return fc.sample(mutation, { numRuns: mutationCount, seed, unbiased: true });
}

export function applyMutation({ fileName, edits }: Mutation): Buffer {
  return edits.reduce((bytes, { offset, removedCount, inserted }) => {
    const index = offset % (bytes.length + 1);
    return Buffer.concat([
      bytes.subarray(0, index),
      inserted,
      bytes.subarray(index + removedCount),
    ]);
  }, readFixture(fileName));
}

function isValidRow({ date, statementDate, amountCents }: StatementRow): boolean {
  const areDatesValid = [date, statementDate].every((text) =>
    new Date(text).toJSON()?.startsWith(text),
  );
  return areDatesValid && Number.isSafeInteger(amountCents) && amountCents !== 0;
}

/** Returns "parsed", a `StatementError` code, or a text that starts with "defect". */
export async function getMutationOutcome(
  parser: StatementParser,
  mutation: Mutation,
): Promise<string> {
  const { password } = readExpectedStatement(mutation.fileName);
  try {
    const { rows } = await parser.parseStatement(applyMutation(mutation), { password });
    return rows.every(isValidRow) ? "parsed" : `defect in ${mutation.fileName}: invalid row`;
  } catch (error) {
    return error instanceof StatementError
      ? error.code
      : `defect in ${mutation.fileName}: ${error}`;
  }
}
