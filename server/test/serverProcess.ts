import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer } from "node:net";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const FAKE_SERVER_ARGUMENTS = [
  "--import",
  "tsx",
  fileURLToPath(new URL("serverEntry.ts", import.meta.url)),
];

/** Starts the build in `cwd` as `npm start` does, with no npm process in between. */
export function startProductionProcess(environment, cwd?: string) {
  const [, nodeArguments] = JSON.parse(readFileSync("package.json", "utf8")).scripts.start.split(
    " node ",
  );
  return startServerProcess(
    nodeArguments.split(" "),
    { NODE_ENV: "production", ...environment },
    cwd,
  );
}

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Starts `node` with `nodeArguments` on a free port, and waits for it to log that it has started. */
export async function startServerProcess(nodeArguments, environment, cwd?: string) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PATH: process.env.PATH,
    PORT: String(port),
    PUBLIC_URL: url,
    LOG_LEVEL: "info",
    ...environment,
  };
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");

  async function stopProcess(signal = "SIGKILL") {
    child.kill(signal);
    return (await exit)[0];
  }

  for await (const line of createInterface({ input: child.stdout })) {
    if (line.includes("server started")) break;
  }
  if (child.stdout.readableEnded)
    throw new Error(`node ${nodeArguments.join(" ")} exited before it started`);
  child.stdout.resume();
  return { url, pid: child.pid, stopProcess };
}
