import { once } from "node:events";
import { promisify } from "node:util";
import type { Express } from "express";
import { ConfigError } from "./config.ts";
import { closeContext, type Context } from "./context.ts";
import { describeConnectionError } from "./db/errors.ts";
import { startWorker } from "./worker.ts";

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Starts the API, the worker or both. SIGINT and SIGTERM let running requests and jobs finish. */
export async function startServer(context: Context, app: Express): Promise<void> {
  const { port, processRole } = context.config;
  const worker = processRole === "api" ? null : await startWorker(context);
  const httpServer = processRole === "worker" ? null : app.listen(port);
  if (httpServer) await once(httpServer, "listening");

  async function stopServer(): Promise<void> {
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    if (httpServer) await promisify(httpServer.close).call(httpServer);
    await worker?.stop();
    await closeContext(context);
    context.logger.info("server stopped");
  }
  void Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]).then(stopServer);
  // Logged last, so that a signal sent in response finds its handler.
  context.logger.info({ port, processRole }, "server started");
}

/** Prints one line for a configuration or connection error, and the whole error otherwise. */
export function exitWithStartupError(error: unknown): never {
  console.error(
    error instanceof ConfigError ? error.message : (describeConnectionError(error) ?? error),
  );
  process.exit(1);
}
