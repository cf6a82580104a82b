// Entry point of a parser process. The first argument is its memory limit in bytes.
import { Worker } from "node:worker_threads";
import { parseStatement } from "../parseStatement.ts";
import { StatementError } from "../StatementError.ts";
import type { ParseRequest, ParseResponse } from "./messages.ts";

// V8's heap limit omits buffers, WebAssembly and native libraries. This check covers them, on a
// thread of its own so that it also runs while a parse blocks the event loop.
const MEMORY_MONITOR_SOURCE = `
  const { workerData: maxBytes } = require("node:worker_threads");
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes) process.kill(process.pid, "SIGKILL");
  }, 50);
`;

async function handleRequest({ bytes, options }: ParseRequest): Promise<ParseResponse> {
  try {
    return { kind: "parsed", statementJson: JSON.stringify(await parseStatement(bytes, options)) };
  } catch (error) {
    if (!(error instanceof StatementError)) return { kind: "failed", error };
    const { code, message, tablePreview } = error;
    return { kind: "rejected", code, message, tablePreview };
  }
}

new Worker(MEMORY_MONITOR_SOURCE, {
  eval: true,
  execArgv: [],
  workerData: Number(process.argv[2]),
}).unref();
process.on("message", async (request: ParseRequest) =>
  process.send?.(await handleRequest(request)),
);
process.on("disconnect", () => process.exit());
