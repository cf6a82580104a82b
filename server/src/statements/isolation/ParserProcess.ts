import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { dirname, extname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { StatementError } from "../StatementError.ts";
import type { Statement } from "../types.ts";
import type { ParseRequest, ParseResponse } from "./messages.ts";

export interface ProcessLimits {
  timeoutMs: number;
  idleTimeoutMs: number;
  maxMemoryMegabytes: number;
}

/** A larger young generation spares the collector from copying each row several times. */
const YOUNG_HEAP_ARGUMENT = "--min-semi-space-size=16";
/** After a larger file, the child stops at once and frees its memory while the rows are stored. */
const MAX_REUSE_FILE_BYTES = 1_000_000;
const MODULE_PATH = fileURLToPath(import.meta.url);

function forkChild(maxMemoryMegabytes: number): ChildProcess {
  const [directory, extension] = [dirname(MODULE_PATH), extname(MODULE_PATH)];
  const loaderArguments = extension === ".ts" ? ["--import", "tsx"] : [];
  // A heap limit well under the process limit makes V8 collect garbage before the latter is hit.
  const heapMegabytes = Math.ceil(maxMemoryMegabytes * 0.4);
  return fork(join(directory, `childMain${extension}`), [String(maxMemoryMegabytes * 2 ** 20)], {
    cwd: directory,
    // The process reads untrusted files, so it gets none of the server's secrets.
    env: { PATH: process.env.PATH },
    execArgv: [...loaderArguments, YOUNG_HEAP_ARGUMENT, `--max-old-space-size=${heapMegabytes}`],
    serialization: "advanced",
    // Libraries print fragments of the file, which must stay out of the logs.
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
}

/** Parses one file at a time in a child process that starts on demand and stops when idle. */
export class ParserProcess {
  private readonly limits: ProcessLimits;
  private child: ChildProcess | undefined;
  private idleTimer: NodeJS.Timeout | undefined;
  private queue: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(limits: ProcessLimits) {
    this.limits = limits;
  }

  async parseFile(request: ParseRequest): Promise<Statement> {
    const pendingResponse = this.queue.then(() => this.sendRequest(request));
    this.queue = Promise.allSettled([pendingResponse]).then(() => undefined);
    const response = await pendingResponse;
    if (response.kind === "parsed") return JSON.parse(response.statementJson) as Statement;
    if (response.kind === "failed") throw response.error;
    throw new StatementError(response.code, response.message, response.tablePreview);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.stopChild();
  }

  private startChild(): ChildProcess {
    const child = forkChild(this.limits.maxMemoryMegabytes);
    const releaseChild = (): void => {
      if (this.child === child) this.child = undefined;
    };
    child.on("exit", releaseChild).on("error", releaseChild);
    child.channel?.unref();
    return child;
  }

  private async stopChild(): Promise<void> {
    const { child } = this;
    clearTimeout(this.idleTimer);
    this.child = undefined;
    child?.ref();
    if (child?.kill("SIGKILL")) await once(child, "exit");
  }

  private createExitError(exitCode: number | null, signal: string | null): Error {
    if (this.isClosed || signal === null)
      return new Error(`parser process exited with ${signal ?? exitCode}`);
    const { timeoutMs, maxMemoryMegabytes } = this.limits;
    return new StatementError(
      "resource_limit_exceeded",
      `parser process ended with ${signal}; limits are ${timeoutMs} ms and ${maxMemoryMegabytes} MB`,
    );
  }

  private async sendRequest(request: ParseRequest): Promise<ParseResponse> {
    if (this.isClosed) throw new Error("statement parser is closed");
    clearTimeout(this.idleTimer);
    const child = (this.child ??= this.startChild());
    child.ref();
    const timeoutTimer = setTimeout(() => child.kill("SIGKILL"), this.limits.timeoutMs);
    const listeners = new AbortController();
    try {
      // A failed write means that the child has ended, which the exit event reports.
      child.send(request, () => undefined);
      const [response] = await Promise.race([
        once(child, "message", { signal: listeners.signal }),
        once(child, "exit", { signal: listeners.signal }).then(([exitCode, signal]) => {
          throw this.createExitError(exitCode, signal);
        }),
      ]);
      return response as ParseResponse;
    } finally {
      listeners.abort();
      clearTimeout(timeoutTimer);
      // An idle child does not keep the server alive.
      child.unref();
      const idleTimeoutMs =
        request.bytes.length > MAX_REUSE_FILE_BYTES ? 0 : this.limits.idleTimeoutMs;
      this.idleTimer = setTimeout(() => void this.stopChild(), idleTimeoutMs).unref();
    }
  }
}
